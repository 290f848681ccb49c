import { router } from 'expo-router';

import { AppText, HintText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/buttons';
import { Column } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import {
  BLOCK_HOURS,
  buildHeatGrid,
  type CravingPeak,
  findCravingPeak,
} from '@/lib/core/insights/cravings';
import { calculateSleepAssociation, countHungerTypes } from '@/lib/core/insights/foodNoiseSummary';
import { type FoodNoiseLog, MAX_INTENSITY } from '@/lib/core/model/records';
import { sliceByDate } from '@/lib/core/model/sorted';
import { useToday } from '@/lib/core/services/today';
import { useRecords } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { fontFamilies } from '@/lib/theme/tokens';

import { formatFigure } from './formatFigure';
import { BLOCKS, WEEKDAYS } from './gridLabels';
import { HeatGrid } from './HeatGrid';
import { ShareBar } from './ShareBar';
import { TopTriggers } from './TopTriggers';

type Props = { logs: readonly FoodNoiseLog[] };

function describePeak({ startHour, weekdayIndex }: CravingPeak): string | undefined {
  const block = BLOCKS[startHour / BLOCK_HOURS];
  const weekday = weekdayIndex === null ? undefined : WEEKDAYS[weekdayIndex];
  if (!block || !weekday) return block?.peak;
  return t('insights.cravings.peakOnWeekday', { weekday, time: block.time });
}

function PeakHeadline({ peak }: { peak: CravingPeak | null }) {
  return (
    <Column accessible>
      <HintText>{t('insights.cravings.peakCaption')}</HintText>
      <AppText variant="title" style={{ fontFamily: fontFamilies.medium }}>
        {peak ? describePeak(peak) : t('insights.cravings.noPeak')}
      </AppText>
      {peak && (
        <HintText>
          {t('insights.cravings.peakDetail', {
            mean: formatFigure(peak.meanIntensity),
            count: peak.logCount,
          })}
        </HintText>
      )}
    </Column>
  );
}

function HungerSplit({ logs }: Props) {
  return (
    <Section title={t('insights.cravings.hungerTitle')} gap="md">
      {countHungerTypes(logs).map(({ hungerType, logCount }) => (
        <ShareBar
          key={hungerType}
          label={t(`common.hungerType.${hungerType}`)}
          valueText={t('insights.cravings.percent', {
            value: Math.round((100 * logCount) / logs.length),
          })}
          fraction={logCount / logs.length}
        />
      ))}
    </Section>
  );
}

function SleepSection({ logs }: Props) {
  const today = useToday();
  const checkIns = sliceByDate(useRecords('checkIns'), logs[0]?.date ?? today, today);
  const association = calculateSleepAssociation(logs, checkIns);
  return (
    <Section title={t('insights.cravings.sleepTitle')} gap="md">
      {association ? (
        <>
          <AppText>{t(`insights.cravings.sleepFinding.${association.finding}`)}</AppText>
          {(['afterShortSleep', 'afterOtherSleep'] as const).map((group) => (
            <ShareBar
              key={group}
              label={t(`insights.cravings.${group}`, { count: association[group].dayCount })}
              valueText={association[group].meanIntensity.toFixed(1)}
              fraction={association[group].meanIntensity / MAX_INTENSITY}
            />
          ))}
          <HintText>{t('insights.cravings.sleepCaveat')}</HintText>
        </>
      ) : (
        <HintText>{t('insights.cravings.sleepLocked')}</HintText>
      )}
    </Section>
  );
}

/** `logs` are those of the last 28 days. */
export function CravingPatterns({ logs }: Props) {
  const peak = findCravingPeak(logs, useToday());
  return (
    <>
      <Column gap="lg">
        <PeakHeadline peak={peak} />
        <HeatGrid grid={buildHeatGrid(logs)} />
        {peak && (
          <TextButton
            label={t('insights.cravings.remind')}
            onPress={() => router.navigate('/reminders')}
          />
        )}
      </Column>
      <TopTriggers logs={logs} />
      <HungerSplit logs={logs} />
      <SleepSection logs={logs} />
    </>
  );
}
