import { useController } from 'react-hook-form';
import { z } from 'zod';

import { FormDateField } from '@/components/forms/controlledFields';
import { createPastDateSchema } from '@/components/forms/fieldSchemas';
import { Column } from '@/components/ui/layout';
import { ChoiceRow } from '@/components/ui/rows';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { LocalDate } from '@/lib/core/model/localDate';
import { isMedication } from '@/lib/core/model/medication';
import { MEDICATIONS } from '@/lib/core/model/records';
import { t } from '@/lib/i18n';

const STATUS_OPTIONS = [
  { value: true, label: t('onboarding.medication.taking') },
  { value: false, label: t('onboarding.medication.notTaking') },
];

/** Clears the values of hidden fields, so that nothing is stored that the user cannot see. */
export function createMedicationSchema(today: LocalDate) {
  const optionalDate = createPastDateSchema(today).nullable();
  return z
    .object({
      medication: z.enum(MEDICATIONS).nullable(),
      isTakingMedication: z.boolean().nullable(),
      treatmentStartDate: optionalDate,
      treatmentEndDate: optionalDate,
    })
    .transform((values) => {
      if (!isMedication(values.medication)) {
        const isTakingMedication = values.medication === 'none' ? false : null;
        return { ...values, isTakingMedication, treatmentStartDate: null, treatmentEndDate: null };
      }
      return values.isTakingMedication === false ? values : { ...values, treatmentEndDate: null };
    })
    .refine(
      ({ treatmentStartDate: start, treatmentEndDate: end }) => !start || !end || start <= end,
      {
        path: ['treatmentEndDate'],
        error: t('onboarding.medication.endBeforeStart'),
      },
    );
}

export function MedicationFields() {
  const { field } = useController({ name: 'medication' });
  const { field: isTakingField } = useController({ name: 'isTakingMedication' });
  return (
    <>
      <Column role="radiogroup" aria-label={t('me.medication')}>
        {MEDICATIONS.map((medication) => (
          <ChoiceRow
            key={medication}
            role="radio"
            title={t(`common.medication.${medication}`)}
            isSelected={field.value === medication}
            onPress={() => field.onChange(field.value === medication ? null : medication)}
          />
        ))}
      </Column>
      {isMedication(field.value) && (
        <Column gap="sm">
          <SegmentedControl
            label={t('onboarding.medication.status')}
            options={STATUS_OPTIONS}
            value={isTakingField.value}
            onChange={isTakingField.onChange}
          />
          <FormDateField
            name="treatmentStartDate"
            label={t('onboarding.medication.startDate')}
            isOptional
          />
          {isTakingField.value === false && (
            <FormDateField
              name="treatmentEndDate"
              label={t('onboarding.medication.endDate')}
              isOptional
            />
          )}
        </Column>
      )}
    </>
  );
}
