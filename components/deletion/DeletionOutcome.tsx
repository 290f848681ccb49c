import { useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { AppButton } from '@/components/ui/buttons';
import { useIsOnline, useServices } from '@/lib/core/services/context';
import { useDeviceValue } from '@/lib/core/store/hooks';
import { isErasingValue, pendingDeletionsValue } from '@/lib/core/sync/syncState';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { spacing } from '@/lib/theme/tokens';

export type DeletionPhase = 'running' | 'failed' | 'done';

const ICONS = {
  running: 'trash-outline',
  failed: 'alert-circle-outline',
  waiting: 'time-outline',
  done: 'checkmark-circle-outline',
} as const;

type Props = { phase: DeletionPhase; onRetry(): void; onClose(): void };

export function DeletionOutcome({ phase, onRetry, onClose }: Props) {
  const palette = usePalette();
  const { cloudSync } = useServices();
  const isOnline = useIsOnline();
  const [isErasing] = useDeviceValue(isErasingValue);
  const [pendingDeletions] = useDeviceValue(pendingDeletionsValue);
  const hasRemoteWork = !isOnline || (cloudSync.isSupported && pendingDeletions.length > 0);
  const state = phase === 'done' && hasRemoteWork ? 'waiting' : phase;
  const title = t(`deletion.${state}.title`);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <ScrollView
      style={{ backgroundColor: palette.canvas }}
      contentInsetAdjustmentBehavior="automatic"
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: spacing.gutter }}
    >
      <EmptyState icon={ICONS[state]} title={title} message={t(`deletion.${state}.message`)}>
        {phase === 'running' && (
          <ActivityIndicator color={palette.action} aria-label={t('common.loading')} />
        )}
        {phase === 'failed' && <AppButton label={t('common.retry')} onPress={onRetry} />}
        {/* A started deletion must finish first, or the next launch would erase new records. */}
        {phase === 'failed' && !isErasing && (
          <AppButton label={t('common.cancel')} variant="tonal" onPress={onClose} />
        )}
        {phase === 'done' && <AppButton label={t('common.done')} onPress={onClose} />}
      </EmptyState>
    </ScrollView>
  );
}
