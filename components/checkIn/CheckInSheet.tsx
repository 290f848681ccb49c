import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormDateField } from '@/components/forms/controlledFields';
import { EditSheet } from '@/components/forms/EditSheet';
import { createPastDateSchema } from '@/components/forms/fieldSchemas';
import { useDeleteWithUndo, useWrite } from '@/components/forms/useWrite';
import { Field } from '@/components/ui/Field';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { Stepper } from '@/components/ui/Stepper';
import { useToast } from '@/components/ui/toast';
import { MAX_SLEEP_HOURS, type RecordDraft } from '@/lib/core/model/records';
import { useToday } from '@/lib/core/services/today';
import { useRecordStore } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { formatShortDate } from '@/lib/i18n/dates';

import { RatingField } from './RatingField';

const DEFAULT_SLEEP_HOURS = 7;
const SLEEP_STEP_HOURS = 0.5;

/** Route parameter: `date` edits or adds that day's check-in; the default is today's. */
export function CheckInSheet() {
  const params = useLocalSearchParams<{ date?: string }>();
  const store = useRecordStore();
  const today = useToday();
  const showToast = useToast();
  const deleteWithUndo = useDeleteWithUndo();
  const runWrite = useWrite();
  const [checkIns] = useState(() => store.state.getState().collections.checkIns);
  const [stored] = useState(() => checkIns.findLast(({ date }) => date === (params.date ?? today)));

  const rating = z.number(t('checkIn.required'));
  const form = useForm({
    resolver: zodResolver(
      z.object({
        date: createPastDateSchema(today, stored?.date),
        mood: rating,
        sleepHours: z.number(),
        hunger: rating,
        fullness: rating,
      }),
    ),
    defaultValues: stored ?? {
      date: z.iso.date().catch(today).parse(params.date),
      sleepHours: checkIns.at(-1)?.sleepHours ?? DEFAULT_SLEEP_HOURS,
    },
  });
  const chosenDate = useWatch({ control: form.control, name: 'date' });
  const existing = checkIns.findLast(({ date }) => date === chosenDate);
  // A check-in opened from the history moves with its date. From Today, another date adds one.
  const movedCheckIn = params.date && stored !== existing ? stored : undefined;

  const saveCheckIn = async (values: Omit<RecordDraft<'checkIns'>, 'id'>): Promise<void> => {
    await store.saveRecord('checkIns', { ...values, id: values.date });
    if (movedCheckIn) await store.deleteRecords('checkIns', [movedCheckIn.id]);
    if (!existing || existing === stored) return showToast({ message: t('common.saved') });
    const originals = movedCheckIn ? [existing, movedCheckIn] : [existing];
    const restoreOriginals = () => runWrite(() => store.saveRecords('checkIns', originals));
    showToast({
      message: t('checkIn.replaced', { date: formatShortDate(existing.date, today) }),
      action: { label: t('common.undo'), onPress: restoreOriginals },
    });
  };

  const deleteCheckIn =
    stored && stored === existing ? () => deleteWithUndo('checkIns', stored) : undefined;

  return (
    <EditSheet title={t('checkIn.title')} form={form} onSave={saveCheckIn} onDelete={deleteCheckIn}>
      <RatingField name="mood" />
      <Controller
        control={form.control}
        name="sleepHours"
        render={({ field: { value, onChange } }) => (
          <Field label={t('checkIn.sleep')}>
            <Stepper
              label={t('checkIn.sleep')}
              spokenValue={`${value} ${t('checkIn.hours')}`}
              canDecrease={value > 0}
              canIncrease={value < MAX_SLEEP_HOURS}
              onStep={(direction) => onChange(value + direction * SLEEP_STEP_HOURS)}
            >
              <HeroFigure value={String(value)} unit={t('checkIn.hours')} />
            </Stepper>
          </Field>
        )}
      />
      <RatingField name="hunger" />
      <RatingField name="fullness" />
      <FormDateField name="date" hint={existing && t('checkIn.replaces')} />
    </EditSheet>
  );
}
