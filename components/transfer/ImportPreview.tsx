import { useMemo } from 'react';

import { HintText } from '@/components/ui/AppText';
import { AppButton, TextButton } from '@/components/ui/buttons';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { StackPage } from '@/components/ui/pages';
import { ListRow } from '@/components/ui/rows';
import { TrendChart } from '@/components/zone/TrendChart';
import { excludeDuplicates } from '@/lib/core/csv/importBatches';
import { hasConflictingWeights, summarizeMetrics } from '@/lib/core/csv/importPreview';
import type { ImportedMeasurement, ParsedImport } from '@/lib/core/csv/importResult';
import { buildDailySeries } from '@/lib/core/insights/series';
import { buildChartData } from '@/lib/core/insights/trendChart';
import { formatDisplayValue, formatMeasurement, type Metric } from '@/lib/core/model/units';
import { formatDateRange } from '@/lib/core/report/reportSummary';
import { useProfile, useRecords } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

import { SkippedRows } from './SkippedRows';

const CHART_HEIGHT = 160;
const MIN_CHART_DAY_COUNT = 7;

function PreviewChart({ metric, samples }: { metric: Metric; samples: ImportedMeasurement[] }) {
  const { unit } = useProfile();
  const data = useMemo(() => {
    const series = buildDailySeries(samples);
    const lastDay = series.at(-1)?.day ?? 0;
    const firstDay = Math.min(series[0]?.day ?? 0, lastDay + 1 - MIN_CHART_DAY_COUNT);
    return buildChartData(series, [], { firstDay, lastDay, isScaledToReadings: true });
  }, [samples]);
  return <TrendChart data={data} metric={metric} unit={unit} height={CHART_HEIGHT} isDetailed />;
}

function NewMeasurements({ measurements }: { measurements: readonly ImportedMeasurement[] }) {
  const { unit } = useProfile();
  const summaries = useMemo(() => summarizeMetrics(measurements), [measurements]);
  const hasConflict = useMemo(() => hasConflictingWeights(measurements), [measurements]);
  const [first, last, charted] = [measurements[0], measurements.at(-1), summaries[0]];
  if (!first || !last || !charted) return null;
  const count = measurements.length;
  return (
    <Column gap="md">
      <Column>
        <HeroFigure
          value={t('transfer.count', { count })}
          unit={t('transfer.preview.unit', { count })}
        />
        <HintText>{formatDateRange({ startDate: first.date, endDate: last.date })}</HintText>
      </Column>
      <PreviewChart metric={charted.metric} samples={charted.samples} />
      {hasConflict && (
        <Notice
          tone="warning"
          icon="people-outline"
          title={t('transfer.preview.conflict.title')}
          message={t('transfer.preview.conflict.message')}
        />
      )}
      <Column>
        {summaries.map(({ metric, samples, min, max }) => (
          <ListRow
            key={metric}
            title={t(`common.metric.${metric}`)}
            subtitle={t(min === max ? 'transfer.preview.oneValue' : 'transfer.preview.valueRange', {
              min: formatDisplayValue(metric, min, unit),
              max: formatMeasurement(metric, max, unit),
            })}
            value={t('transfer.count', { count: samples.length })}
          />
        ))}
      </Column>
    </Column>
  );
}

type Props = {
  fileName: string;
  parsedImport: ParsedImport;
  hasSaveFailed: boolean;
  onSave(measurements: ImportedMeasurement[]): void;
  /** Absent when the file raised no question. */
  onChangeAnswers?(): void;
  onChooseFile(): void;
};

export function ImportPreview(props: Props) {
  const { fileName, parsedImport, hasSaveFailed, onSave, onChangeAnswers, onChooseFile } = props;
  const storedMeasurements = useRecords('measurements');
  const newMeasurements = useMemo(
    () => excludeDuplicates(parsedImport.measurements, storedMeasurements),
    [parsedImport, storedMeasurements],
  );
  const newCount = newMeasurements.length;
  const duplicateCount = parsedImport.measurements.length - newCount;

  const footer = (
    <>
      {hasSaveFailed && (
        <Notice
          tone="error"
          title={t('transfer.preview.saveFailed')}
          message={t('common.saveFailed')}
        />
      )}
      {newCount > 0 ? (
        <AppButton
          label={t('transfer.preview.save', { count: newCount })}
          onPress={() => onSave(newMeasurements)}
        />
      ) : (
        <AppButton variant="tonal" label={t('transfer.chooseAnother')} onPress={onChooseFile} />
      )}
    </>
  );
  return (
    <StackPage
      title={t(newCount > 0 ? 'transfer.preview.title' : 'transfer.preview.nothingNew')}
      subtitle={fileName}
      footer={footer}
    >
      <NewMeasurements measurements={newMeasurements} />
      {duplicateCount > 0 && (
        <Notice
          icon="checkmark-circle-outline"
          title={t('transfer.preview.duplicates', { count: duplicateCount })}
          message={t('transfer.preview.duplicatesHelp')}
        />
      )}
      <SkippedRows rows={parsedImport.skippedRows} />
      <Column gap="lg">
        {onChangeAnswers && (
          <TextButton label={t('transfer.changeAnswers')} onPress={onChangeAnswers} />
        )}
        {newCount > 0 && <TextButton label={t('transfer.chooseAnother')} onPress={onChooseFile} />}
      </Column>
    </StackPage>
  );
}
