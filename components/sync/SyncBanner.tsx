import { router } from 'expo-router';

import { Notice } from '@/components/ui/Notice';
import { useDeviceValue } from '@/lib/core/store/hooks';
import { syncLinkValue } from '@/lib/core/sync/syncState';
import { t } from '@/lib/i18n';

import { SYNC_ICONS } from './syncAppearance';
import { type SyncStateName, useSyncStatus } from './syncContext';
import { SyncProgressBar } from './SyncProgressBar';

/** Errors that last until the user acts. The others end by themselves and show only in Me. */
const LASTING_ERRORS: SyncStateName[] = [
  'accountUnavailable',
  'storageFull',
  'updateRequired',
  'misconfigured',
];
const LOCAL_ONLY_STATES: SyncStateName[] = ['signedOut', 'restricted'];

function StateNotice({
  stateName,
  actionLabel,
}: {
  stateName: SyncStateName;
  actionLabel: string;
}) {
  return (
    <Notice
      icon={SYNC_ICONS[stateName]}
      title={t(`sync.state.${stateName}.title`)}
      message={t(`sync.state.${stateName}.message`)}
      action={{ label: actionLabel, onPress: () => router.navigate('/sync') }}
    />
  );
}

/** A question or an error that has stopped sync. It belongs at the top of a screen. */
export function SyncAlert() {
  const { stateName, decision } = useSyncStatus();
  if (decision) return <StateNotice stateName={stateName} actionLabel={t('sync.review')} />;
  if (!LASTING_ERRORS.includes(stateName)) return null;
  return <StateNotice stateName={stateName} actionLabel={t('sync.details')} />;
}

/** "Sync off", or the progress of a first sync. Neither needs an answer. */
export function SyncBanner() {
  const { stateName, progress } = useSyncStatus();
  const [link] = useDeviceValue(syncLinkValue);

  // The first sync of a new user is a few records, too short to show.
  const isLongFirstSync = progress && progress.completedCount > 0 && link?.lastSyncedAt === null;
  if (isLongFirstSync) {
    return (
      <Notice icon={SYNC_ICONS.syncing} title={t('sync.state.syncing.title')}>
        <SyncProgressBar progress={progress} />
      </Notice>
    );
  }
  if (!LOCAL_ONLY_STATES.includes(stateName)) return null;
  return <StateNotice stateName={stateName} actionLabel={t('sync.details')} />;
}
