import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { EditSheet } from '@/components/forms/EditSheet';
import { createMedicationSchema, MedicationFields } from '@/components/setup/MedicationFields';
import { PROFILE_ID } from '@/lib/core/model/records';
import { useToday } from '@/lib/core/services/today';
import { useProfile, useRecordStore } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

export function MedicationSheet() {
  const store = useRecordStore();
  const { medication, isTakingMedication, treatmentStartDate, treatmentEndDate } = useProfile();
  const form = useForm({
    resolver: zodResolver(createMedicationSchema(useToday())),
    defaultValues: { medication, isTakingMedication, treatmentStartDate, treatmentEndDate },
  });
  return (
    <EditSheet
      title={t('me.medication')}
      form={form}
      onSave={(values) => store.patchRecord('profiles', PROFILE_ID, values)}
    >
      <MedicationFields />
    </EditSheet>
  );
}
