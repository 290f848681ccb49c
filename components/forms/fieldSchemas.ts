import { z } from 'zod';

import { parseDecimal } from '@/lib/core/model/decimal';
import type { LocalDate } from '@/lib/core/model/localDate';
import { countCodePoints } from '@/lib/core/model/text';
import {
  appendUnitSymbol,
  formatDisplayValue,
  getDisplayRange,
  isInMetricRange,
  type Metric,
  toMetricValue,
  type WeightUnit,
} from '@/lib/core/model/units';
import { t } from '@/lib/i18n';

/** `storedDate` stays valid, since it can be later than `today` after travel westward. */
export function createPastDateSchema(today: LocalDate, storedDate?: LocalDate | null) {
  return z
    .string()
    .refine((date) => date <= today || date === storedDate, t('common.validation.futureDate'));
}

/** Trims the text and limits it to `maxLength` code points. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, {
      error: ({ input }) =>
        t('common.validation.tooLong', { max: maxLength, length: countCodePoints(String(input)) }),
    });
}

/** Returns the text that a measurement field starts with. */
export function toFieldText(
  metric: Metric,
  value: number | null | undefined,
  unit: WeightUnit,
): string {
  return typeof value === 'number' ? formatDisplayValue(metric, value, unit) : '';
}

/**
 * Parses text typed in `unit` to a metric value, or to null when it is empty.
 * Text equal to that of `initialValue` gives `initialValue` itself, so it is not rounded.
 */
export function createMeasurementSchema(
  metric: Metric,
  unit: WeightUnit,
  initialValue?: number | null,
) {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    if (text === toFieldText(metric, initialValue, unit)) return initialValue ?? null;
    const displayValue = parseDecimal(text);
    if (displayValue === null) {
      context.addIssue(t('common.validation.notANumber'));
      return z.NEVER;
    }
    const value = toMetricValue(metric, displayValue, unit);
    if (isInMetricRange(metric, value)) return value;
    const { min, max } = getDisplayRange(metric, unit);
    context.addIssue(
      t('common.validation.outOfRange', { min, max: appendUnitSymbol(String(max), metric, unit) }),
    );
    return z.NEVER;
  });
}
