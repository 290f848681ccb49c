import { useRequestDeletion } from '@/components/deletion/deletionContext';
import { useWrite } from '@/components/forms/useWrite';
import { AppButton } from '@/components/ui/buttons';
import { useServices } from '@/lib/core/services/context';
import type { SyncDecision } from '@/lib/core/sync/syncStatus';
import { t } from '@/lib/i18n';

import { useSyncEngine } from './syncContext';

/** The two answers to `decision`. The one that moves or erases data asks for confirmation. */
export function DecisionButtons({ decision }: { decision: SyncDecision }) {
  const { dialogs } = useServices();
  const engine = useSyncEngine();
  const runWrite = useWrite();
  const requestDeletion = useRequestDeletion();
  const { kind } = decision;

  const requestConsent = async (uploadKind: Exclude<typeof kind, 'deletedElsewhere'>) => {
    const isConfirmed = await dialogs.confirm({
      title: t(`sync.accept.${uploadKind}.question`),
      message: t(`sync.accept.${uploadKind}.explanation`),
      confirmLabel: t(`sync.accept.${uploadKind}.label`),
    });
    if (isConfirmed) await runWrite(() => engine.acceptDecision(decision));
  };

  return (
    <>
      {kind === 'deletedElsewhere' ? (
        <AppButton label={t('sync.eraseHere')} variant="danger" onPress={requestDeletion} />
      ) : (
        <AppButton label={t(`sync.accept.${kind}.label`)} onPress={() => requestConsent(kind)} />
      )}
      <AppButton
        label={t('sync.keepOff')}
        variant="tonal"
        onPress={() => runWrite(() => engine.declineDecision(decision))}
      />
    </>
  );
}
