import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { FormDateField, FormMeasurementInput } from '@/components/forms/controlledFields';
import { SaveBar } from '@/components/forms/SaveBar';
import { useDeleteWithUndo, useFormWrite } from '@/components/forms/useWrite';
import { TextButton } from '@/components/ui/buttons';
import { FormSheet } from '@/components/ui/FormSheet';
import { useToast } from '@/components/ui/toast';
import { useCloseSheet } from '@/components/ui/useCloseSheet';
import { findConflictingWeight } from '@/lib/core/insights/plausibility';
import type { RecordDraft } from '@/lib/core/model/records';
import { formatMeasurement, METRICS } from '@/lib/core/model/units';
import { useServices } from '@/lib/core/services/context';
import { useToday } from '@/lib/core/services/today';
import { useProfile, useRecordStore } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { formatRelativeDate, formatShortDate } from '@/lib/i18n/dates';

import { HeroMeasurementInput } from './HeroMeasurementInput';
import { useMeasurementForm } from './useMeasurementForm';

/** Route parameters: `id` edits that entry; otherwise `metric` (default weight) leads a new one. */
export function MeasurementSheet() {
  // A reminder tapped while the sheet is open replaces the parameters, but not the form.
  const [params] = useState(useLocalSearchParams<{ id?: string; metric?: string }>());
  const store = useRecordStore();
  const today = useToday();
  const { unit } = useProfile();
  const { dialogs } = useServices();
  const showToast = useToast();
  const closeSheet = useCloseSheet();
  const formWrite = useFormWrite();
  const deleteWithUndo = useDeleteWithUndo();
  const [areAllMetricsVisible, setAreAllMetricsVisible] = useState(false);

  const [measurements] = useState(() => store.state.getState().collections.measurements);
  const entry = params.id ? measurements.find(({ id }) => id === params.id) : undefined;
  const primaryMetric =
    entry?.metric ?? METRICS.find((metric) => metric === params.metric) ?? 'weight';
  const lastEntry = entry
    ? undefined
    : measurements.findLast(({ metric }) => metric === primaryMetric);
  const initialValue = entry?.value ?? (primaryMetric === 'weight' ? lastEntry?.value : undefined);
  const { form, toDrafts } = useMeasurementForm({ primaryMetric, unit, entry, initialValue });

  const confirmWeight = async (drafts: RecordDraft<'measurements'>[]): Promise<boolean> => {
    const weight = drafts.find(
      ({ metric, value }) => metric === 'weight' && value !== entry?.value,
    );
    const previous = weight && findConflictingWeight(measurements, weight);
    if (!previous) return true;
    return dialogs.confirm({
      title: t('track.sheet.implausibleTitle'),
      message: t('track.sheet.implausibleMessage', {
        value: formatMeasurement('weight', weight.value, unit),
        previous: formatMeasurement('weight', previous.value, unit),
        date: formatShortDate(previous.date, today),
      }),
      confirmLabel: t('track.sheet.implausibleConfirm'),
      cancelLabel: t('track.sheet.implausibleCancel'),
    });
  };

  const saveEntries = form.handleSubmit(async (values) => {
    const drafts = toDrafts(values);
    if (!(await confirmWeight(drafts))) return;
    if (!(await formWrite.runWrite(() => store.saveRecords('measurements', drafts)))) return;
    showToast({ message: t('common.saved') });
    closeSheet();
  });

  const lastEntryHint =
    lastEntry &&
    t('track.sheet.lastEntry', {
      value: formatMeasurement(primaryMetric, lastEntry.value, unit),
      date: formatRelativeDate(lastEntry.date, today),
    });

  return (
    <FormSheet
      title={
        primaryMetric === 'weight' && !entry
          ? t('track.sheet.weighIn')
          : t(`common.metric.${primaryMetric}`)
      }
      isDirty={form.formState.isDirty}
      footer={
        <SaveBar
          formWrite={formWrite}
          onSave={saveEntries}
          onDelete={entry && (() => deleteWithUndo('measurements', entry))}
        />
      }
    >
      <FormProvider {...form}>
        <HeroMeasurementInput metric={primaryMetric} unit={unit} hint={lastEntryHint} />
        <FormDateField name="date" />
        {!entry && !areAllMetricsVisible && (
          <TextButton label={t('track.sheet.more')} onPress={() => setAreAllMetricsVisible(true)} />
        )}
        {areAllMetricsVisible &&
          METRICS.filter((metric) => metric !== primaryMetric).map((metric) => (
            <FormMeasurementInput
              key={metric}
              name={metric}
              label={t(`common.metric.${metric}`)}
              metric={metric}
              unit={unit}
            />
          ))}
      </FormProvider>
    </FormSheet>
  );
}
