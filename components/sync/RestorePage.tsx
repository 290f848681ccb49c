import { KeelMark } from '@/components/artwork/KeelMark';
import { useWrite } from '@/components/forms/useWrite';
import { OnboardingPage } from '@/components/onboarding/OnboardingPage';
import { AppButton } from '@/components/ui/buttons';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { ListRow } from '@/components/ui/rows';
import { useServices } from '@/lib/core/services/context';
import { abandonRestore } from '@/lib/core/sync/abandonRestore';
import type { SyncDecision } from '@/lib/core/sync/syncStatus';
import { t } from '@/lib/i18n';

import { DecisionButtons } from './DecisionButtons';
import { SYNC_ICONS } from './syncAppearance';
import { useSyncEngine, useSyncStatus } from './syncContext';
import { SyncProgressBar } from './SyncProgressBar';

const ARTWORK_HEIGHT = 170;
const RESTORED_CONTENT = [
  { name: 'records', icon: 'analytics-outline' },
  { name: 'plan', icon: 'locate-outline' },
  { name: 'photos', icon: 'lock-closed-outline' },
] as const;

function DeclineButton() {
  const { dialogs } = useServices();
  const engine = useSyncEngine();
  const runWrite = useWrite();
  const requestDecline = async (): Promise<void> => {
    const isConfirmed = await dialogs.confirm({
      title: t('sync.restore.declineQuestion'),
      message: t('sync.restore.declineExplanation'),
      confirmLabel: t('sync.restore.declineConfirm'),
    });
    if (isConfirmed) await runWrite(() => abandonRestore(engine));
  };
  return <AppButton label={t('sync.restore.decline')} variant="tonal" onPress={requestDecline} />;
}

function RestoreOffer({ decision }: { decision: SyncDecision }) {
  const engine = useSyncEngine();
  const runWrite = useWrite();
  const acceptOffer = () => runWrite(() => engine.acceptDecision(decision));
  const footer = (
    <>
      <AppButton label={t('sync.restore.accept')} onPress={acceptOffer} />
      <DeclineButton />
    </>
  );
  return (
    <OnboardingPage
      title={t('sync.restore.title')}
      subtitle={t('sync.restore.subtitle')}
      footer={footer}
    >
      <KeelMark height={ARTWORK_HEIGHT} />
      <Column>
        {RESTORED_CONTENT.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`sync.restore.${name}`)}
            subtitle={t(`sync.restore.${name}Hint`)}
          />
        ))}
      </Column>
    </OnboardingPage>
  );
}

/** The offer to continue with the data in iCloud, then the progress of its download. */
export function RestorePage() {
  const engine = useSyncEngine();
  const { stateName, decision, progress, isRunning } = useSyncStatus();
  if (decision?.kind === 'existingData') return <RestoreOffer decision={decision} />;

  const isStopped = stateName !== 'syncing' && stateName !== 'upToDate';
  const footer = decision ? (
    <DecisionButtons decision={decision} />
  ) : (
    <>
      {isStopped && (
        <AppButton label={t('common.retry')} isBusy={isRunning} onPress={() => engine.sync()} />
      )}
      <DeclineButton />
    </>
  );
  return (
    <OnboardingPage
      title={t('sync.restore.progressTitle')}
      subtitle={t('sync.restore.progressSubtitle')}
      footer={footer}
    >
      <KeelMark height={ARTWORK_HEIGHT} />
      {isStopped ? (
        <Notice
          icon={SYNC_ICONS[stateName]}
          title={t(`sync.state.${stateName}.title`)}
          message={t(`sync.state.${stateName}.message`)}
        />
      ) : (
        <SyncProgressBar progress={progress} />
      )}
    </OnboardingPage>
  );
}
