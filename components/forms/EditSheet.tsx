import type { PropsWithChildren } from 'react';
import { type FieldValues, FormProvider, useFormState, type UseFormReturn } from 'react-hook-form';

import { FormSheet } from '@/components/ui/FormSheet';
import { useCloseSheet } from '@/components/ui/useCloseSheet';

import { SaveBar } from './SaveBar';
import { useFormWrite } from './useWrite';

type Props<Input extends FieldValues, Output> = PropsWithChildren<{
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** Stores valid values. The sheet closes when it resolves and shows an error when it rejects. */
  onSave(values: Output): Promise<unknown>;
  onDelete?(): Promise<void>;
}>;

/** A sheet with one form, for the common case: validate, save, close. */
export function EditSheet<Input extends FieldValues, Output>({
  title,
  form,
  onSave,
  onDelete,
  children,
}: Props<Input, Output>) {
  const formWrite = useFormWrite();
  const closeSheet = useCloseSheet();
  const { isDirty } = useFormState({ control: form.control });
  const submitForm = form.handleSubmit(async (values) => {
    if (await formWrite.runWrite(() => onSave(values))) closeSheet();
  });
  return (
    <FormSheet
      title={title}
      isDirty={isDirty}
      footer={<SaveBar formWrite={formWrite} onSave={submitForm} onDelete={onDelete} />}
    >
      <FormProvider {...form}>{children}</FormProvider>
    </FormSheet>
  );
}
