import { type PropsWithChildren, useEffect, useEffectEvent, useState } from 'react';

import { useDeleteCommunityData } from '@/components/community/useDeleteCommunityData';
import { useSyncEngine } from '@/components/sync/syncContext';
import { useServices } from '@/lib/core/services/context';
import { useRecordStore } from '@/lib/core/store/hooks';
import { deleteAllData } from '@/lib/core/sync/deleteAllData';
import { isErasingValue } from '@/lib/core/sync/syncState';
import { t } from '@/lib/i18n';

import { DeletionContext } from './deletionContext';
import { DeletionOutcome, type DeletionPhase } from './DeletionOutcome';

/** Replaces the app while a deletion runs, and resumes one that a relaunch interrupted. */
export function DeletionProvider({ children }: PropsWithChildren) {
  const { dialogs, crashReporter, photoFiles, reminders, documents } = useServices();
  const engine = useSyncEngine();
  const store = useRecordStore();
  const deleteCommunityData = useDeleteCommunityData();
  const [phase, setPhase] = useState<DeletionPhase | null>(() =>
    store.getDeviceValue(isErasingValue) ? 'running' : null,
  );

  const runDeletion = useEffectEvent(() =>
    deleteAllData(engine, [
      () => photoFiles.deleteAllFiles(),
      () => reminders.cancelAll(),
      () => documents.clearCache(),
      deleteCommunityData,
    ]),
  );

  // An effect, so that the screens have unmounted and can write nothing once the deletion starts.
  useEffect(() => {
    if (phase !== 'running') return;
    runDeletion().then(
      () => setPhase('done'),
      (error: unknown) => {
        crashReporter.reportError('deletion.failed', error);
        setPhase('failed');
      },
    );
  }, [phase, crashReporter]);

  const requestDeletion = async (): Promise<void> => {
    const isConfirmed = await dialogs.confirm({
      title: t('deletion.question'),
      message: t('deletion.explanation'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) setPhase('running');
  };

  if (phase) {
    return (
      <DeletionOutcome
        phase={phase}
        onRetry={() => setPhase('running')}
        onClose={() => setPhase(null)}
      />
    );
  }
  return <DeletionContext value={requestDeletion}>{children}</DeletionContext>;
}
