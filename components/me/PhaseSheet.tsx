import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { EditSheet } from '@/components/forms/EditSheet';
import { createPhaseSchema, PhaseFields } from '@/components/setup/PhaseFields';
import { useToday } from '@/lib/core/services/today';
import { useCurrentPhase, useRecords, useRecordStore } from '@/lib/core/store/hooks';
import { alignMedicationStatus, changePhase } from '@/lib/core/store/planChanges';
import { t } from '@/lib/i18n';

export function PhaseSheet() {
  const store = useRecordStore();
  const today = useToday();
  const current = useCurrentPhase();
  const schema = createPhaseSchema(today, useRecords('phases').at(-2)?.date);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { phase: current.phase, phaseDate: current.date },
  });

  const savePhase = async ({ phase, phaseDate }: z.output<typeof schema>): Promise<void> => {
    await changePhase(store, phase, phaseDate);
    if (phase !== current.phase) await alignMedicationStatus(store, phase);
  };

  return (
    <EditSheet title={t('me.phase')} form={form} onSave={savePhase}>
      <PhaseFields
        onPhaseChange={(phase) =>
          form.setValue('phaseDate', phase === current.phase ? current.date : today)
        }
      />
    </EditSheet>
  );
}
