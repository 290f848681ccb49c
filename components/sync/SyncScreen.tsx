import { openSettings } from 'expo-linking';
import type { PropsWithChildren } from 'react';

import { useWrite } from '@/components/forms/useWrite';
import { HintText } from '@/components/ui/AppText';
import { AppButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/layout';
import { StackPage } from '@/components/ui/pages';
import { ListRow, SwitchRow } from '@/components/ui/rows';
import { toLocalDate } from '@/lib/core/model/localDate';
import { useServices } from '@/lib/core/services/context';
import { useToday } from '@/lib/core/services/today';
import { useDeviceValue, useRecordStore, useStoreState } from '@/lib/core/store/hooks';
import { listPendingEntries } from '@/lib/core/sync/push';
import { pendingDeletionsValue, syncLinkValue } from '@/lib/core/sync/syncState';
import { t } from '@/lib/i18n';
import { formatRelativeDate, formatTimeOfDay } from '@/lib/i18n/dates';

import { DecisionButtons } from './DecisionButtons';
import { SYNC_ICONS } from './syncAppearance';
import { type SyncStateName, useSyncEngine, useSyncStatus } from './syncContext';
import { SyncProgressBar } from './SyncProgressBar';

const STATES_FIXED_IN_SETTINGS: SyncStateName[] = [
  'signedOut',
  'accountUnavailable',
  'storageFull',
];

function formatSyncTime(time: number, today: string): string {
  const date = new Date(time);
  return t('sync.lastSyncTime', {
    date: formatRelativeDate(toLocalDate(time), today),
    time: formatTimeOfDay(date.getHours(), date.getMinutes()),
  });
}

function StateSummary({ stateName, children }: PropsWithChildren<{ stateName: SyncStateName }>) {
  return (
    <EmptyState
      icon={SYNC_ICONS[stateName]}
      title={t(`sync.state.${stateName}.title`)}
      message={t(`sync.state.${stateName}.message`)}
    >
      {children}
    </EmptyState>
  );
}

function SyncActions() {
  const engine = useSyncEngine();
  const { stateName, isRunning } = useSyncStatus();
  return (
    <>
      {STATES_FIXED_IN_SETTINGS.includes(stateName) && (
        <AppButton label={t('common.openSettings')} onPress={openSettings} />
      )}
      <AppButton
        label={t('sync.syncNow')}
        variant="tonal"
        isBusy={isRunning}
        disabled={stateName === 'busy'}
        onPress={() => engine.sync()}
      />
    </>
  );
}

function SyncDetails() {
  const engine = useSyncEngine();
  const store = useRecordStore();
  const runWrite = useWrite();
  const today = useToday();
  const { stateName, isEnabled, progress } = useSyncStatus();
  const lastSyncedAt = useDeviceValue(syncLinkValue)[0]?.lastSyncedAt;
  const [pendingDeletions] = useDeviceValue(pendingDeletionsValue);
  const pendingCount = useStoreState(() => listPendingEntries(store).length);
  // The scheduler uploads a new change within seconds.
  const shownState = stateName === 'upToDate' && pendingCount > 0 ? 'syncing' : stateName;

  return (
    <StackPage title={t('sync.title')} footer={isEnabled && <SyncActions />}>
      <StateSummary stateName={shownState}>
        {progress && <SyncProgressBar progress={progress} />}
      </StateSummary>
      <Column gap="lg">
        <Column>
          <SwitchRow
            title={t('sync.switchLabel')}
            value={isEnabled}
            onChange={(value) => runWrite(() => engine.setEnabled(value))}
          />
          <ListRow
            title={t('sync.lastSync')}
            value={lastSyncedAt ? formatSyncTime(lastSyncedAt, today) : t('sync.neverSynced')}
          />
          {isEnabled && (
            <ListRow
              title={t('sync.pending')}
              value={t('sync.pendingCount', { count: pendingCount })}
            />
          )}
          {pendingDeletions.length > 0 && (
            <ListRow title={t('sync.pendingDeletion')} subtitle={t('sync.pendingDeletionHint')} />
          )}
        </Column>
        <HintText>{t('sync.privacy')}</HintText>
      </Column>
    </StackPage>
  );
}

/** An open question replaces the details, which describe a link that is no longer in use. */
export function SyncScreen() {
  const { cloudSync } = useServices();
  const { decision } = useSyncStatus();
  if (cloudSync.isSupported && !decision) return <SyncDetails />;
  const stateName = decision?.kind ?? 'unsupported';
  return (
    <StackPage title={t('sync.title')} footer={decision && <DecisionButtons decision={decision} />}>
      <Column fill justify="center">
        <StateSummary stateName={stateName} />
      </Column>
    </StackPage>
  );
}
