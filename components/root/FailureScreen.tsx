import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/layout';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { spacing } from '@/lib/theme/tokens';

/** Needs no provider, so it can render after any failure. */
export function FailureScreen({ kind, onRetry }: { kind: 'crash' | 'load'; onRetry(): void }) {
  useEffect(() => hideSplashScreen(), []);
  return (
    <Column
      fill
      justify="center"
      style={{ backgroundColor: usePalette().canvas, padding: spacing.gutter }}
    >
      <EmptyState
        icon="help-buoy-outline"
        title={t(`system.${kind}.title`)}
        message={t(`system.${kind}.message`)}
      >
        <AppButton label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Column>
  );
}
