import { zodResolver } from '@hookform/resolvers/zod';
import { set } from 'date-fns';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createTextSchema } from '@/components/forms/fieldSchemas';
import { toLocalDate, toStartOfDay } from '@/lib/core/model/localDate';
import { type FoodNoiseLog, HUNGER_TYPES, MAX_NOTE_LENGTH } from '@/lib/core/model/records';
import { useServices } from '@/lib/core/services/context';
import { useRecords, useRecordStore } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

import { activeCounterMoves, createActiveCounterMoves } from './activeCounterMoves';
import { createTriggerSchema } from './TriggerFields';

export type LocalTime = Pick<FoodNoiseLog, 'date' | 'hour' | 'minute'>;

export function toLocalTime(instant: Date): LocalTime {
  return { date: toLocalDate(instant), hour: instant.getHours(), minute: instant.getMinutes() };
}

export function toInstant({ date, hour, minute }: LocalTime): Date {
  return set(toStartOfDay(date), { hours: hour, minutes: minute });
}

/** The form of a new log, or of `log`. `saveLog` stores valid values and rejects on failure. */
export function useFoodNoiseForm(log: FoodNoiseLog | undefined) {
  const store = useRecordStore();
  const customTriggers = useRecords('customTriggers');
  const { clock, createId } = useServices();
  const [initial] = useState(() => {
    const loggedAt = log?.loggedAt ?? clock.now();
    const { date, hour, minute } = log ?? toLocalTime(new Date(loggedAt));
    return {
      id: log?.id ?? createId(),
      newTriggerId: createId(),
      loggedAt,
      time: { date, hour, minute },
    };
  });

  /** An untouched time keeps its stored instant, which may be from another time zone. */
  const getLoggedAt = (time: LocalTime): number => {
    const instant = toInstant(time).getTime();
    return instant === toInstant(initial.time).getTime() ? initial.loggedAt : instant;
  };

  const schema = z.object({
    time: z
      .object({ date: z.string(), hour: z.number(), minute: z.number() })
      .refine(
        (time) => getLoggedAt(time) <= Math.max(clock.now(), initial.loggedAt),
        t('common.validation.futureTime'),
      ),
    intensity: z.number(t('foodNoise.intensity.required')),
    hungerType: z.enum(HUNGER_TYPES, t('foodNoise.hunger.required')),
    triggerIds: z.array(z.string()),
    trigger: createTriggerSchema(initial.newTriggerId, customTriggers).nullable(),
    note: createTextSchema(MAX_NOTE_LENGTH),
  });

  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      time: initial.time,
      intensity: log?.intensity,
      hungerType: log?.hungerType,
      triggerIds: log?.triggerIds ?? [],
      trigger: null,
      note: log?.note ?? '',
    },
  });

  const saveLog = async ({
    time,
    trigger,
    note,
    ...values
  }: z.output<typeof schema>): Promise<void> => {
    if (trigger) {
      await store.saveRecord('customTriggers', {
        id: initial.newTriggerId,
        ...trigger,
        isArchived: false,
      });
    }
    const triggerIds = trigger ? [...values.triggerIds, initial.newTriggerId] : values.triggerIds;
    const answers = Object.entries(log?.didHelpByTriggerId ?? {}).filter(([id]) =>
      triggerIds.includes(id),
    );
    await store.saveRecord('foodNoiseLogs', {
      ...values,
      ...time,
      id: initial.id,
      loggedAt: getLoggedAt(time),
      triggerIds,
      note: note || null,
      didHelpByTriggerId: Object.fromEntries(answers),
    });
    if (!log)
      await store.setDeviceValue(
        activeCounterMoves,
        createActiveCounterMoves(initial.id, clock.now()),
      );
  };

  return { form, saveLog };
}
