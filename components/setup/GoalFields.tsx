import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormMeasurementInput } from '@/components/forms/controlledFields';
import { createMeasurementSchema } from '@/components/forms/fieldSchemas';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { isGoalImplausible } from '@/lib/core/insights/plausibility';
import { formatMeasurement, WEIGHT_UNITS, type WeightUnit } from '@/lib/core/model/units';
import { t } from '@/lib/i18n';

const UNIT_OPTIONS = WEIGHT_UNITS.map((value) => ({
  value,
  label: t(`onboarding.goal.unitName.${value}`),
}));

type StoredWeights = { goalWeightKg?: number; startingWeightKg?: number | null };

export function createGoalSchema(unit: WeightUnit, stored: StoredWeights = {}) {
  return z.object({
    goalWeight: createMeasurementSchema('weight', unit, stored.goalWeightKg).pipe(
      z.number(t('common.validation.required')),
    ),
    startingWeight: createMeasurementSchema('weight', unit, stored.startingWeightKg),
    greenPct: z.number(),
    yellowPct: z.number(),
  });
}

export function UnitPicker({
  value,
  onChange,
}: {
  value: WeightUnit;
  onChange(unit: WeightUnit): void;
}) {
  return (
    <SegmentedControl
      label={t('onboarding.goal.unit')}
      options={UNIT_OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}

/** Returns the weight in kg that the form field `name` holds, or null while it is empty or invalid. */
export function useWeightValue(name: 'goalWeight' | 'startingWeight', unit: WeightUnit) {
  return createMeasurementSchema('weight', unit).safeParse(useWatch({ name })).data ?? null;
}

type Props = { unit: WeightUnit; latestWeightKg?: number };

export function GoalFields({ unit, latestWeightKg }: Props) {
  const goalKg = useWeightValue('goalWeight', unit);
  const startingWeightKg = useWeightValue('startingWeight', unit);
  const referenceKg = latestWeightKg ?? startingWeightKg;
  const goalHint =
    goalKg !== null && referenceKg !== null && isGoalImplausible(goalKg, referenceKg)
      ? t('onboarding.goal.implausibleHint', {
          value: formatMeasurement('weight', referenceKg, unit),
        })
      : undefined;
  return (
    <>
      <FormMeasurementInput
        name="goalWeight"
        metric="weight"
        unit={unit}
        label={t('onboarding.goal.goalWeight')}
        hint={goalHint}
      />
      <FormMeasurementInput
        name="startingWeight"
        metric="weight"
        unit={unit}
        label={t('onboarding.goal.startingWeight')}
        hint={t('onboarding.goal.startingWeightHint')}
      />
    </>
  );
}
