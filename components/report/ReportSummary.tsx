import { router } from 'expo-router';

import { AppText, HintText } from '@/components/ui/AppText';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { Column, Divider, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { formatDisplayValue } from '@/lib/core/model/units';
import type { ReportData } from '@/lib/core/report/reportData';
import { listSummaryFacts, listSummaryFigures } from '@/lib/core/report/reportSummary';
import { t } from '@/lib/i18n';

function WeightFigures({ report }: { report: ReportData }) {
  const { weight, profile } = report;
  const [latest, ...trendFigures] = listSummaryFigures(report);
  if (!weight || !latest) {
    const weighInAction = { label: t('report.weighIn'), onPress: () => router.push('/weigh-in') };
    return profile.isWeightTrackingPaused ? null : (
      <Notice
        title={t('report.emptyTitle')}
        message={t('report.emptyHelp')}
        action={weighInAction}
      />
    );
  }
  return (
    <Column gap="md">
      <Column>
        <HintText>{latest.detail}</HintText>
        <HeroFigure
          value={formatDisplayValue('weight', weight.latestKg, profile.unit)}
          unit={profile.unit}
        />
      </Column>
      <Row align="flex-start" gap="md">
        {trendFigures.map(({ label, value, detail }) => (
          <Column key={label} fill accessible>
            <HintText>{label}</HintText>
            <AppText variant="heading">{value}</AppText>
            <HintText>{detail}</HintText>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

/** The summary that opens the PDF. It is free to read. */
export function ReportSummary({ report }: { report: ReportData }) {
  return (
    <Column gap="sm">
      <WeightFigures report={report} />
      {listSummaryFacts(report).map(({ label, lines }) => (
        <Column key={label} gap="sm">
          <Divider />
          <Column accessible>
            <HintText>{label}</HintText>
            <AppText variant="label">{lines.join('\n')}</AppText>
          </Column>
        </Column>
      ))}
    </Column>
  );
}
