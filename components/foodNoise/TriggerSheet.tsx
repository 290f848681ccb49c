import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { EditSheet } from '@/components/forms/EditSheet';
import { SwitchRow } from '@/components/ui/rows';
import { useServices } from '@/lib/core/services/context';
import { useRecords, useRecordStore } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

import { createTriggerSchema, TriggerFields } from './TriggerFields';

/** Route parameter: `id` edits that custom trigger. */
export function TriggerSheet() {
  const params = useLocalSearchParams<{ id?: string }>();
  const store = useRecordStore();
  const { createId } = useServices();
  const customTriggers = useRecords('customTriggers');
  const stored = customTriggers.find(({ id }) => id === params.id);
  const [id] = useState(() => stored?.id ?? createId());

  const form = useForm({
    resolver: zodResolver(
      z.object({ trigger: createTriggerSchema(id, customTriggers), isArchived: z.boolean() }),
    ),
    defaultValues: {
      trigger: { label: stored?.label ?? '', counterMove: stored?.counterMove ?? '' },
      isArchived: stored?.isArchived ?? false,
    },
  });

  return (
    <EditSheet
      title={t(stored ? 'foodNoise.triggers.editTitle' : 'foodNoise.triggers.newTitle')}
      form={form}
      onSave={({ trigger, isArchived }) =>
        store.saveRecord('customTriggers', { id, ...trigger, isArchived })
      }
    >
      <TriggerFields />
      {stored && (
        <Controller
          name="isArchived"
          render={({ field }) => (
            <SwitchRow
              title={t('foodNoise.triggers.archived')}
              subtitle={t('foodNoise.triggers.archiveHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </EditSheet>
  );
}
