import { router } from 'expo-router';

import { SyncProgressBar } from './SyncProgressBar';
import { SYNC_ICONS } from './syncAppearance';
import { type SyncStateName, useSyncStatus } from './syncContext';

import { Notice } from '@/components/ui/Notice';
import { useDeviceValue } from '@/lib/core/store/hooks';
import { syncLinkValue } from '@/lib/core/sync/syncState';
import { t } from '@/lib/i18n';

/** Problems that last until the user acts. The others end by themselves and show only in Me. */
const LASTING_STATES: SyncStateName[] = [
  'signedOut',
  'restricted',
  'accountUnavailable',
  'storageFull',
  'updateRequired',
];

export function SyncBanner() {
  const { stateName, decision, progress } = useSyncStatus();
  const [link] = useDeviceValue(syncLinkValue);
  const title = t(`sync.state.${stateName}.title`);
  const icon = SYNC_ICONS[stateName];

  // The first sync of a new user is a few records, too short to show.
  const isLongFirstSync = progress && progress.completedCount > 0 && link?.lastSyncedAt === null;
  if (isLongFirstSync) {
    return (
      <Notice icon={icon} title={title}>
        <SyncProgressBar progress={progress} />
      </Notice>
    );
  }
  if (!decision && !LASTING_STATES.includes(stateName)) return null;
  return (
    <Notice
      icon={icon}
      title={title}
      message={t(`sync.state.${stateName}.message`)}
      action={{
        label: t(decision ? 'sync.review' : 'sync.details'),
        onPress: () => router.navigate('/sync'),
      }}
    />
  );
}
