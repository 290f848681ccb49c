import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { EditSheet } from '@/components/forms/EditSheet';
import { createPhaseSchema, PhaseFields } from '@/components/setup/PhaseFields';
import { useToday } from '@/lib/core/services/today';
import { useCurrentPhase, useRecords, useRecordStore } from '@/lib/core/store/hooks';
import { changePhase } from '@/lib/core/store/planChanges';
import { t } from '@/lib/i18n';

export function PhaseSheet() {
  const store = useRecordStore();
  const today = useToday();
  const current = useCurrentPhase();
  const form = useForm({
    resolver: zodResolver(createPhaseSchema(today, useRecords('phases').at(-2)?.date)),
    defaultValues: { phase: current.phase, phaseDate: current.date },
  });
  return (
    <EditSheet
      title={t('me.phase')}
      form={form}
      onSave={({ phase, phaseDate }) => changePhase(store, phase, phaseDate)}
    >
      <PhaseFields
        onPhaseChange={(phase) =>
          form.setValue('phaseDate', phase === current.phase ? current.date : today)
        }
      />
    </EditSheet>
  );
}
