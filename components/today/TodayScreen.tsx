import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { activeCounterMoves } from '@/components/foodNoise/activeCounterMoves';
import { CounterMoveList } from '@/components/foodNoise/CounterMoveList';
import { StreakSummary } from '@/components/habits/StreakSummary';
import { AlertBanners } from '@/components/insights/AlertBanners';
import { TipOfTheDay } from '@/components/insights/TipOfTheDay';
import { SyncAlert, SyncBanner } from '@/components/sync/SyncBanner';
import { HintText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { TabPage } from '@/components/ui/pages';
import { countDaysBetween } from '@/lib/core/model/localDate';
import { useToday } from '@/lib/core/services/today';
import { useCurrentPhase, useDeviceValue, useProfile, useStoreState } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { formatShortDate } from '@/lib/i18n/dates';

import { DiarySummary } from './DiarySummary';
import { QuickActions } from './QuickActions';
import { WeightSummary } from './WeightSummary';

export function TodayScreen() {
  const today = useToday();
  const { isWeightTrackingPaused } = useProfile();
  const hasUnreadableRecords = useStoreState((state) => state.unreadableCount > 0);
  const { phase, date: phaseDate } = useCurrentPhase();
  const week = Math.floor(Math.max(0, countDaysBetween(phaseDate, today)) / 7) + 1;

  // A new log's counter-moves appear at the top.
  const scrollRef = useRef<ScrollView>(null);
  const counterMoveLogId = useDeviceValue(activeCounterMoves)[0]?.logId;
  useEffect(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), [counterMoveLogId]);

  return (
    <TabPage
      title={t('common.tabs.today')}
      trailing={
        <HintText align="right">
          {t(`today.dateAndWeek.${phase}`, { date: formatShortDate(today, today), week })}
        </HintText>
      }
      footer={<QuickActions />}
      scrollRef={scrollRef}
    >
      <CounterMoveList />
      <SyncAlert />
      {hasUnreadableRecords && (
        <Notice
          icon="information-circle-outline"
          title={t('system.unreadable.title')}
          message={t('system.unreadable.message')}
        />
      )}
      {isWeightTrackingPaused ? (
        <Notice
          icon="pause-circle-outline"
          title={t('today.paused.title')}
          message={t('today.paused.message')}
        />
      ) : (
        <>
          <AlertBanners />
          <WeightSummary />
        </>
      )}
      <StreakSummary />
      <TipOfTheDay />
      <DiarySummary />
      <SyncBanner />
    </TabPage>
  );
}
