import { type PropsWithChildren, useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, ScrollView } from 'react-native';

import { AppButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/EmptyState';
import { useServices } from '@/lib/core/services/context';
import { useDeviceValue } from '@/lib/core/store/hooks';
import { isErasingValue, pendingDeletionsValue } from '@/lib/core/sync/syncState';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { spacing } from '@/lib/theme/tokens';

import { useIsIdentityDeletionPending } from './useIsIdentityDeletionPending';

export type DeletionPhase = 'running' | 'failed' | 'done';

const ICONS = {
  running: 'trash-outline',
  failed: 'alert-circle-outline',
  cloudPending: 'time-outline',
  identityPending: 'time-outline',
  bothPending: 'time-outline',
  done: 'checkmark-circle-outline',
} as const;

type OutcomeName = keyof typeof ICONS;

function OutcomePage({ name, children }: PropsWithChildren<{ name: OutcomeName }>) {
  const palette = usePalette();
  const title = t(`deletion.${name}.title`);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <ScrollView
      style={{ backgroundColor: palette.canvas }}
      contentInsetAdjustmentBehavior="automatic"
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: spacing.gutter }}
    >
      <EmptyState icon={ICONS[name]} title={title} message={t(`deletion.${name}.message`)}>
        {name === 'running' && (
          <ActivityIndicator color={palette.action} aria-label={t('common.loading')} />
        )}
        {children}
      </EmptyState>
    </ScrollView>
  );
}

function getOutcomeName(isCloudPending: boolean, isIdentityPending: boolean): OutcomeName {
  if (isCloudPending) return isIdentityPending ? 'bothPending' : 'cloudPending';
  return isIdentityPending ? 'identityPending' : 'done';
}

/** Follows the erasure of the phone, and names each remote deletion that is not confirmed yet. */
function ErasedPage({ onClose }: { onClose(): void }) {
  const { cloudSync } = useServices();
  const [pendingDeletions] = useDeviceValue(pendingDeletionsValue);
  const isIdentityPending = useIsIdentityDeletionPending();
  if (isIdentityPending === null) return <OutcomePage name="running" />;
  const isCloudPending = cloudSync.isSupported && pendingDeletions.length > 0;
  return (
    <OutcomePage name={getOutcomeName(isCloudPending, isIdentityPending)}>
      <AppButton label={t('common.done')} onPress={onClose} />
    </OutcomePage>
  );
}

type Props = { phase: DeletionPhase; onRetry(): void; onClose(): void };

export function DeletionOutcome({ phase, onRetry, onClose }: Props) {
  const [isErasing] = useDeviceValue(isErasingValue);
  if (phase === 'running') return <OutcomePage name="running" />;
  if (phase === 'done') return <ErasedPage onClose={onClose} />;
  return (
    <OutcomePage name="failed">
      <AppButton label={t('common.retry')} onPress={onRetry} />
      {/* A started deletion must finish first, or the next launch would erase new records. */}
      {!isErasing && <AppButton label={t('common.cancel')} variant="tonal" onPress={onClose} />}
    </OutcomePage>
  );
}
