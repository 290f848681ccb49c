import { useMemo, useState } from 'react';

import { useIsPremium } from '@/components/premium/entitlementState';
import { PremiumArtwork } from '@/components/premium/PremiumArtwork';
import { PremiumGate } from '@/components/premium/PremiumGate';
import { useShare } from '@/components/transfer/useShare';
import { HintText } from '@/components/ui/AppText';
import { AppButton } from '@/components/ui/buttons';
import { Column } from '@/components/ui/layout';
import { StackPage } from '@/components/ui/pages';
import { ChoiceRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/Section';
import { buildReportData } from '@/lib/core/report/reportData';
import { buildReportHtml } from '@/lib/core/report/reportHtml';
import {
  REPORT_SECTIONS,
  type ReportSection,
  WEIGHT_SECTIONS,
} from '@/lib/core/report/reportSections';
import { formatDateRange } from '@/lib/core/report/reportSummary';
import { useToday } from '@/lib/core/services/today';
import { useCollections, useProfile } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

import { PeriodPicker, type ReportPeriod, toDateRange } from './PeriodPicker';
import { ReportSummary } from './ReportSummary';

const DEFAULT_DAY_COUNT = 90;

export function ReportScreen() {
  const collections = useCollections();
  const profile = useProfile();
  const today = useToday();
  const { isSharing, share } = useShare();
  const [period, setPeriod] = useState<ReportPeriod>(DEFAULT_DAY_COUNT);
  const [sections, setSections] = useState<readonly ReportSection[]>(() =>
    REPORT_SECTIONS.filter(
      (name) => !(profile.isWeightTrackingPaused && WEIGHT_SECTIONS.includes(name)),
    ),
  );
  const report = useMemo(
    () => buildReportData(collections, profile, toDateRange(period, today)),
    [collections, profile, period, today],
  );

  const toggleSection = (name: ReportSection) =>
    setSections(
      sections.includes(name) ? sections.filter((other) => other !== name) : [...sections, name],
    );
  const sharePdf = () =>
    share((documents) =>
      documents.sharePdf(
        t('report.fileName', { date: today }),
        buildReportHtml(report, sections, today),
      ),
    );
  const footer = useIsPremium() && (
    <AppButton
      icon="share-outline"
      label={t('report.createPdf')}
      isBusy={isSharing}
      onPress={sharePdf}
    />
  );

  return (
    <StackPage title={t('report.title')} subtitle={formatDateRange(report.range)} footer={footer}>
      <Column gap="lg">
        <PeriodPicker period={period} range={report.range} onChange={setPeriod} />
        <ReportSummary report={report} />
      </Column>
      <PremiumGate feature="report" preview={<PremiumArtwork />}>
        <Section title={t('report.include')}>
          <HintText>{t('report.includeHint')}</HintText>
          {REPORT_SECTIONS.map((name) => (
            <ChoiceRow
              key={name}
              role="checkbox"
              title={t(`report.sections.${name}`)}
              isSelected={sections.includes(name)}
              onPress={() => toggleSection(name)}
            />
          ))}
        </Section>
      </PremiumGate>
    </StackPage>
  );
}
