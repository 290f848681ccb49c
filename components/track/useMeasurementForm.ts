import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  createMeasurementSchema,
  createPastDateSchema,
  toFieldText,
} from '@/components/forms/fieldSchemas';
import type { LocalDate } from '@/lib/core/model/localDate';
import type { Measurement, RecordDraft } from '@/lib/core/model/records';
import { type Metric, METRICS, type WeightUnit } from '@/lib/core/model/units';
import { useServices } from '@/lib/core/services/context';
import { useToday } from '@/lib/core/services/today';
import { t } from '@/lib/i18n';

function mapMetrics<Value>(createValue: (metric: Metric) => Value): Record<Metric, Value> {
  return Object.fromEntries(METRICS.map((metric) => [metric, createValue(metric)])) as Record<
    Metric,
    Value
  >;
}

type Options = {
  primaryMetric: Metric;
  unit: WeightUnit;
  /** The entry being edited. */
  entry?: Measurement;
  /** The stored value that the primary field starts with. */
  initialValue?: number;
};

type FormValues = { date: LocalDate } & Record<Metric, number | null>;

export function useMeasurementForm({ primaryMetric, unit, entry, initialValue }: Options) {
  const today = useToday();
  const { createId } = useServices();
  // Fixed for the life of the sheet, so that a retry after a failed write adds no duplicate.
  const [ids] = useState(() =>
    mapMetrics((metric) => (entry?.metric === metric ? entry.id : createId())),
  );
  const getInitialValue = (metric: Metric) => (metric === primaryMetric ? initialValue : undefined);

  const schema = z
    .object({
      date: createPastDateSchema(today, entry?.date),
      ...mapMetrics((metric) => createMeasurementSchema(metric, unit, getInitialValue(metric))),
    })
    .refine((values) => METRICS.some((metric) => values[metric] !== null), {
      path: [primaryMetric],
      error: t('common.validation.required'),
    });

  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      date: entry?.date ?? today,
      ...mapMetrics((metric) => toFieldText(metric, getInitialValue(metric), unit)),
    },
  });

  const toDrafts = (values: FormValues): RecordDraft<'measurements'>[] =>
    METRICS.flatMap((metric) => {
      const value = values[metric];
      return value === null ? [] : { id: ids[metric], date: values.date, metric, value };
    });

  return { form, toDrafts };
}
