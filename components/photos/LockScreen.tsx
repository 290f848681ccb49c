import { router } from 'expo-router';
import { Linking, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorText } from '@/components/ui/Field';
import { Column } from '@/components/ui/layout';
import type { LockStatus } from '@/lib/core/photos/photoLock';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { sizes, spacing } from '@/lib/theme/tokens';

import { PhotoArtwork } from './PhotoArtwork';

type Props = { status: LockStatus; isSheet?: boolean; onUnlock(): void };

/** Opaque, and independent of the records. Without an action it is also the app-switcher cover. */
export function LockScreen({ status, isSheet, onUnlock }: Props) {
  const backgroundColor = usePalette().canvas;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const isSetUp = status !== 'notSetUp';
  const canRetry = status === 'cancelled' || status === 'failed';
  return (
    <Column fill style={{ backgroundColor, paddingBottom, paddingHorizontal: spacing.gutter }}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <EmptyState
          artwork={<PhotoArtwork hasLock />}
          title={t(isSetUp ? 'photos.lock.title' : 'photos.lock.notSetUp')}
          message={t(isSetUp ? 'photos.lock.message' : 'photos.lock.notSetUpMessage')}
        />
      </ScrollView>
      <Column gap="sm" justify="flex-end" style={styles.actions}>
        <ErrorText message={status === 'failed' ? t('photos.lock.failed') : null} />
        {canRetry && (
          <AppButton label={t('photos.lock.unlock')} icon="lock-open-outline" onPress={onUnlock} />
        )}
        {!isSetUp && (
          <AppButton label={t('common.openSettings')} onPress={() => Linking.openSettings()} />
        )}
        {isSheet && <AppButton label={t('common.close')} variant="tonal" onPress={router.back} />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  // Reserved, so that the artwork stays still when a button appears.
  actions: { minHeight: 2 * sizes.button + spacing.sm },
});
