import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppButton, TextButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Column, Row, Surface } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { listContentStyle, StackPage } from '@/components/ui/pages';
import { Touchable } from '@/components/ui/Touchable';
import type { ProgressPhoto } from '@/lib/core/model/records';
import { useRecords } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { formatFullDate } from '@/lib/i18n/dates';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

import { PhotoArtwork } from './PhotoArtwork';
import { PhotoGate } from './PhotoGate';
import { useNearestWeight } from './photoHooks';
import { describePhoto, PHOTO_ASPECT_RATIO, PhotoImage } from './PhotoImage';
import { type LibraryImport, useLibraryImport } from './useLibraryImport';

/** Above this text scale a date no longer fits a third of the width. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.2;
const PRIVACY_FACTS = [
  { key: 'locked', icon: 'lock-closed-outline' },
  { key: 'separate', icon: 'eye-off-outline' },
  { key: 'location', icon: 'location-outline' },
  { key: 'cloud', icon: 'cloud-outline' },
] as const;

function PhotoTile({ photo }: { photo: ProgressPhoto }) {
  const weight = useNearestWeight(photo.date);
  return (
    <Touchable
      aria-label={[describePhoto(photo), weight?.text, photo.note].filter(Boolean).join(', ')}
      onPress={() => router.navigate({ pathname: '/photos/view', params: { id: photo.id } })}
      style={styles.tile}
    >
      <PhotoImage photo={photo} size="thumbnail" style={styles.thumbnail} />
      <AppText variant="label">{formatFullDate(photo.date)}</AppText>
      <Row gap="xs">
        {weight && (
          <AppText variant="caption" color="secondaryText">
            {weight.text}
          </AppText>
        )}
        {photo.note !== null && (
          <Icon name="document-text-outline" color="secondaryText" size={sizes.smallIcon} />
        )}
      </Row>
    </Touchable>
  );
}

function PhotoGrid({ photos }: { photos: readonly ProgressPhoto[] }) {
  const columnCount = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE ? 2 : 3;
  const newestFirst = useMemo(() => [...photos].reverse(), [photos]);
  return (
    <FlashList
      data={newestFirst}
      numColumns={columnCount}
      keyExtractor={(photo) => photo.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.grid}
      renderItem={({ item }) => <PhotoTile photo={item} />}
    />
  );
}

function FirstUse() {
  return (
    <EmptyState
      artwork={<PhotoArtwork />}
      title={t('photos.empty.title')}
      message={t('photos.empty.message')}
    >
      <Surface gap="md">
        {PRIVACY_FACTS.map(({ key, icon }) => (
          <Row key={key} gap="md">
            <Icon name={icon} />
            <Column fill>
              <AppText variant="label">{t(`photos.empty.${key}`)}</AppText>
            </Column>
          </Row>
        ))}
      </Surface>
    </EmptyState>
  );
}

function AddActions({ state, startImport, dismissFailure }: LibraryImport) {
  if (state.status === 'adding') {
    const label = t('photos.import.progress', state);
    return <AppButton label={label} variant="tonal" isBusy onPress={startImport} />;
  }
  return (
    <>
      {state.status === 'failed' && (
        <Notice
          tone="error"
          title={state.title}
          message={state.message}
          onDismiss={dismissFailure}
        />
      )}
      <Row align="stretch">
        <AppButton
          label={t('photos.takePhoto')}
          icon="camera-outline"
          disabled={state.status === 'picking'}
          onPress={() => router.navigate('/photos/camera')}
          style={styles.action}
        />
        <AppButton
          label={t('photos.fromLibrary')}
          icon="images-outline"
          variant="tonal"
          isBusy={state.status === 'picking'}
          onPress={startImport}
          style={styles.action}
        />
      </Row>
    </>
  );
}

export function PhotoGridScreen() {
  const photos = useRecords('photos');
  const libraryImport = useLibraryImport();
  const isEmpty = photos.length === 0;
  const compareButton = photos.length > 1 && (
    <TextButton
      label={t('photos.compare.title')}
      align="center"
      onPress={() => router.navigate('/photos/compare')}
    />
  );
  return (
    <PhotoGate>
      <StackPage
        title={t('photos.title')}
        subtitle={isEmpty ? undefined : t('photos.count', { count: photos.length })}
        trailing={compareButton}
        isScrollable={isEmpty}
        footer={<AddActions {...libraryImport} />}
      >
        {isEmpty ? <FirstUse /> : <PhotoGrid photos={photos} />}
      </StackPage>
    </PhotoGate>
  );
}

const styles = StyleSheet.create({
  grid: { ...listContentStyle, paddingHorizontal: spacing.gutter - spacing.xs },
  tile: { paddingHorizontal: spacing.xs, paddingBottom: spacing.lg },
  thumbnail: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    borderRadius: radii.input,
    marginBottom: spacing.xs + spacing.xxs,
  },
  action: { flex: 1 },
});
