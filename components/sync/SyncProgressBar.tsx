import { Bar } from 'react-native-progress';

import { HintText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/layout';
import type { SyncProgress } from '@/lib/core/sync/syncStatus';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { spacing } from '@/lib/theme/tokens';

/** Without `progress`, or without a total, the bar is indeterminate. */
export function SyncProgressBar({ progress }: { progress: SyncProgress | null }) {
  const palette = usePalette();
  const label = progress
    ? t(`sync.progress.${progress.stage}`, { ...progress, totalCount: progress.totalCount ?? 0 })
    : t('sync.restore.connecting');
  return (
    <Column gap="sm" accessible role="progressbar" aria-label={label}>
      <Bar
        width={null}
        height={spacing.sm}
        borderWidth={0}
        color={palette.action}
        unfilledColor={palette.inputFill}
        animated={false}
        indeterminate={!progress?.totalCount}
        progress={progress?.totalCount ? progress.completedCount / progress.totalCount : 0}
      />
      <HintText>{label}</HintText>
    </Column>
  );
}
