import { z } from 'zod';

import { createPastDateSchema } from '@/components/forms/fieldSchemas';
import type { LocalDate } from '@/lib/core/model/localDate';
import { MAX_ACTIVITY_MINUTES } from '@/lib/core/model/records';
import { t } from '@/lib/i18n';

const MAX_STEPS = 150_000;
/** Digits, optionally grouped in threes: '12500', '12,500', '12.500' or '12 500'. */
const WHOLE_NUMBER_PATTERN = /^(\d+|[1-9]\d{0,2}([,.\s]\d{3})+)$/;

function parseWholeNumber(text: string, max: number, context: z.RefinementCtx): number {
  const value = WHOLE_NUMBER_PATTERN.test(text) ? Number(text.replace(/\D/g, '')) : null;
  if (value !== null && value >= 1 && value <= max) return value;
  context.addIssue(t('workouts.entry.wholeNumber', { min: 1, max }));
  return z.NEVER;
}

export function createActivitySchema(today: LocalDate, storedDate?: LocalDate) {
  const trimmedText = z.string().trim();
  return z.object({
    date: createPastDateSchema(today, storedDate),
    minutes: trimmedText.transform((text, context) =>
      parseWholeNumber(text, MAX_ACTIVITY_MINUTES, context),
    ),
    steps: trimmedText.transform((text, context) =>
      text === '' ? null : parseWholeNumber(text, MAX_STEPS, context),
    ),
  });
}

export type ActivityValues = z.output<ReturnType<typeof createActivitySchema>>;
