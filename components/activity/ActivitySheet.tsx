import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { FormDateField, FormInput } from '@/components/forms/controlledFields';
import { EditSheet } from '@/components/forms/EditSheet';
import { useDeleteWithUndo } from '@/components/forms/useWrite';
import { Column } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useToast } from '@/components/ui/toast';
import { useServices } from '@/lib/core/services/context';
import { useToday } from '@/lib/core/services/today';
import { useRecordStore } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

import { type ActivityValues, createActivitySchema } from './activitySchema';
import { getActivityTitle } from './activityTitle';

const PRESET_MINUTES = [10, 15, 20, 30, 45, 60];

function MinutePresets() {
  const { field } = useController({ name: 'minutes' });
  const options = PRESET_MINUTES.map((count) => ({
    value: String(count),
    label: String(count),
    spokenLabel: t('workouts.minutes', { count }),
  }));
  return (
    <SegmentedControl
      label={t('workouts.entry.presets')}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

/** Route parameter: `id` edits that walk or workout; the default logs a new walk. */
export function ActivitySheet() {
  const params = useLocalSearchParams<{ id?: string }>();
  const store = useRecordStore();
  const today = useToday();
  const { createId } = useServices();
  const showToast = useToast();
  const deleteWithUndo = useDeleteWithUndo();
  const [stored] = useState(() =>
    store.state.getState().collections.activities.find(({ id }) => id === params.id),
  );
  // Fixed for the life of the sheet, so that a retry after a failed write adds no duplicate.
  const [activity] = useState(
    () => stored ?? { id: createId(), type: 'walk' as const, workoutId: null },
  );

  const form = useForm({
    resolver: zodResolver(createActivitySchema(today, stored?.date)),
    defaultValues: {
      date: stored?.date ?? today,
      minutes: String(stored?.minutes ?? ''),
      steps: String(stored?.steps || ''),
    },
  });

  const saveActivity = async (values: ActivityValues): Promise<void> => {
    await store.saveRecord('activities', { ...activity, ...values });
    showToast({ message: t('common.saved') });
  };

  return (
    <EditSheet
      title={stored ? getActivityTitle(stored) : t('workouts.entry.logWalk')}
      form={form}
      onSave={saveActivity}
      onDelete={stored && (() => deleteWithUndo('activities', stored))}
    >
      <Column gap="sm">
        <FormInput
          name="minutes"
          label={t('workouts.entry.minutes')}
          suffix={t('workouts.minutesUnit')}
          keyboardType="number-pad"
        />
        {activity.type === 'walk' && <MinutePresets />}
      </Column>
      {activity.type === 'walk' && (
        <FormInput name="steps" label={t('workouts.entry.steps')} keyboardType="number-pad" />
      )}
      <FormDateField name="date" />
    </EditSheet>
  );
}
