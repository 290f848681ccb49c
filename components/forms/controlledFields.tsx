import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';

import { DateField } from '@/components/ui/DateField';
import { LabeledInput, type LabeledInputProps } from '@/components/ui/LabeledInput';
import { getUnitSymbol, type Metric, type WeightUnit } from '@/lib/core/model/units';

// These fields read the form from the nearest `FormProvider`.

type Named = { name: string };

export function FormInput({ name, ...props }: Named & LabeledInputProps) {
  const { field, fieldState } = useController({ name });
  // With `ref`, a failed submit focuses the first invalid input, which scrolls it into view.
  const { ref, value, onChange } = field;
  return (
    <LabeledInput
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}

type MeasurementProps = Named & LabeledInputProps & { metric: Metric; unit: WeightUnit };

export function FormMeasurementInput({ metric, unit, ...props }: MeasurementProps) {
  return <FormInput keyboardType="decimal-pad" suffix={getUnitSymbol(metric, unit)} {...props} />;
}

type DateProps = Named &
  Pick<ComponentProps<typeof DateField>, 'label' | 'hint' | 'minimumDate'> & {
    isOptional?: boolean;
  };

export function FormDateField({ name, isOptional, ...props }: DateProps) {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange } = field;
  return (
    <DateField
      {...props}
      focusRef={ref}
      value={value}
      onChange={onChange}
      onClear={isOptional ? () => onChange(null) : undefined}
      error={fieldState.error?.message}
    />
  );
}
