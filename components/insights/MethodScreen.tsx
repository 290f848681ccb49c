import { StyleSheet, View } from 'react-native';

import { AppText, HintText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { StackPage } from '@/components/ui/pages';
import { ListRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/Section';
import { SourceLinks } from '@/components/ui/SourceLinks';
import { POSSIBLE_KG_PER_WEEK } from '@/lib/core/insights/rebound';
import { getZoneLimits, type Zone } from '@/lib/core/insights/zone';
import {
  appendUnitSymbol,
  formatDisplayValue,
  formatMeasurement,
  toDisplayValue,
} from '@/lib/core/model/units';
import { useCurrentGoal, useProfile } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { sizes, spacing } from '@/lib/theme/tokens';

/** The mean regain after semaglutide or tirzepatide in the source `west2026`. */
const MEAN_REGAIN_KG_PER_MONTH = 0.8;

function ZoneSwatch({ zone }: { zone: Zone }) {
  const palette = usePalette();
  const colors = { backgroundColor: palette[`${zone}Fill`], borderColor: palette[zone] };
  return <View style={[styles.swatch, colors]} />;
}

function ZonesSection() {
  const { unit } = useProfile();
  const { weightKg, greenPct, yellowPct } = useCurrentGoal();
  const limits = getZoneLimits({ baseline: weightKg, greenPct, yellowPct });
  const formatRange = (minKg: number, maxKg: number) => ({
    min: formatDisplayValue('weight', minKg, unit),
    max: formatMeasurement('weight', maxKg, unit),
  });
  const yellowRange = formatRange(limits.yellowMin, limits.yellowMax);
  const ranges = [
    ['green', t('insights.method.between', formatRange(limits.greenMin, limits.greenMax))],
    ['yellow', t('insights.method.between', yellowRange)],
    ['red', t('insights.method.outside', yellowRange)],
  ] as const;
  return (
    <Section title={t('insights.method.zonesTitle')} gap="sm">
      <AppText>
        {t('insights.method.zonesIntro', { goal: formatMeasurement('weight', weightKg, unit) })}
      </AppText>
      <Column>
        {ranges.map(([zone, range]) => (
          <ListRow
            key={zone}
            leading={<ZoneSwatch zone={zone} />}
            title={`${t(`common.zone.${zone}`)} · ${range}`}
            subtitle={t(`insights.method.zoneRule.${zone}`, { greenPct, yellowPct })}
          />
        ))}
      </Column>
      <AppText>{t('insights.method.zonesDetail')}</AppText>
      <HintText>{t('insights.method.zonesEvidence')}</HintText>
      <SourceLinks sourceIds={['wing2006']} />
    </Section>
  );
}

export function MethodScreen() {
  const { unit } = useProfile();
  const possibleRate = toDisplayValue('weight', POSSIBLE_KG_PER_WEEK, unit).toFixed(2);
  const regainRate = formatMeasurement('weight', MEAN_REGAIN_KG_PER_MONTH, unit);
  return (
    <StackPage title={t('insights.method.title')} subtitle={t('insights.method.subtitle')}>
      <ZonesSection />
      <Section title={t('insights.method.alertsTitle')} gap="md">
        <Notice
          icon="analytics-outline"
          title={t('insights.method.possibleTitle')}
          message={t('insights.method.possible', {
            rate: appendUnitSymbol(possibleRate, 'weight', unit),
          })}
        />
        <Notice
          tone="warning"
          icon="trending-up"
          title={t('insights.method.confirmedTitle')}
          message={t('insights.method.confirmed')}
        />
        <AppText>{t('insights.method.alertsDetail')}</AppText>
      </Section>
      <Section title={t('insights.method.afterTitle')} gap="sm">
        <AppText>{t('insights.method.after')}</AppText>
      </Section>
      <Section title={t('insights.method.noiseTitle')} gap="sm">
        <AppText>{t('insights.method.noise', { rate: regainRate })}</AppText>
        <SourceLinks sourceIds={['west2026', 'turicchi2020', 'kanellakis2023']} />
      </Section>
      <HintText>{t('common.disclaimer')}</HintText>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: spacing.sm,
    borderWidth: sizes.border,
  },
});
