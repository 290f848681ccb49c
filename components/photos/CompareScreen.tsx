import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useIsPremium } from '@/components/premium/entitlementState';
import { PremiumGate } from '@/components/premium/PremiumGate';
import { AppText, HintText } from '@/components/ui/AppText';
import { AppButton, TextButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/layout';
import { StackPage } from '@/components/ui/pages';
import { Touchable } from '@/components/ui/Touchable';
import type { ProgressPhoto } from '@/lib/core/model/records';
import { useRecords } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { formatFullDate } from '@/lib/i18n/dates';
import { usePalette } from '@/lib/theme/palette';
import { radii, spacing } from '@/lib/theme/tokens';

import { CompareSlider } from './CompareSlider';
import { ComparisonSummary } from './ComparisonSummary';
import { PhotoArtwork } from './PhotoArtwork';
import { PhotoGate } from './PhotoGate';
import { useNearestWeight } from './photoHooks';
import { PHOTO_ASPECT_RATIO, PhotoImage } from './PhotoImage';
import { PhotoStrip } from './PhotoStrip';

const SLOTS = ['before', 'after'] as const;
type Slot = (typeof SLOTS)[number];

type Layout = 'sideBySide' | 'slider';

/** Narrower than the photo: cropping the sides makes the figure larger. */
const PANE_ASPECT_RATIO = 3 / 5;
const SLIDER_HEIGHT_FRACTION = 0.44;

type SlotTabProps = { slot: Slot; photo: ProgressPhoto; isActive: boolean; onPress(): void };

function SlotTab({ slot, photo, isActive, onPress }: SlotTabProps) {
  const palette = usePalette();
  const weight = useNearestWeight(photo.date);
  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      onPress={onPress}
      style={[styles.slotTab, { borderColor: isActive ? palette.action : palette.divider }]}
    >
      <AppText variant="caption" color={isActive ? 'action' : 'secondaryText'}>
        {t(`photos.compare.${slot}`)}
      </AppText>
      <AppText variant="rowTitle">{formatFullDate(photo.date)}</AppText>
      {weight && <HintText>{weight.datedText}</HintText>}
    </Touchable>
  );
}

type ComparisonProps = {
  photos: readonly ProgressPhoto[];
  pair: Record<Slot, ProgressPhoto>;
  layout: Layout;
  onSelect(slot: Slot, photo: ProgressPhoto): void;
};

function Comparison({ photos, pair, layout, onSelect }: ComparisonProps) {
  const screen = useWindowDimensions();
  const [activeSlot, setActiveSlot] = useState<Slot>('before');
  const sliderHeight = Math.min(
    screen.height * SLIDER_HEIGHT_FRACTION,
    (screen.width - 2 * spacing.gutter) / PHOTO_ASPECT_RATIO,
  );
  return (
    <Column gap="md">
      {/* On iOS 26 a drag anywhere goes back, which would compete with the slider. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <ComparisonSummary beforeDate={pair.before.date} afterDate={pair.after.date} />
      {layout === 'slider' ? (
        <CompareSlider {...pair} height={sliderHeight} />
      ) : (
        <Row>
          {SLOTS.map((slot) => (
            <PhotoImage key={slot} photo={pair[slot]} size="full" style={styles.pane} />
          ))}
        </Row>
      )}
      <Row role="radiogroup" aria-label={t('photos.compare.slot')} align="stretch">
        {SLOTS.map((slot) => (
          <SlotTab
            key={slot}
            slot={slot}
            photo={pair[slot]}
            isActive={slot === activeSlot}
            onPress={() => setActiveSlot(slot)}
          />
        ))}
      </Row>
      <PhotoStrip
        key={activeSlot}
        label={t(`photos.compare.choose.${activeSlot}`)}
        photos={photos}
        selectedPhoto={pair[activeSlot]}
        onSelect={(photo) => onSelect(activeSlot, photo)}
      />
    </Column>
  );
}

/** Route parameter: `id` is compared with the latest photo. The default is the first photo. */
export function CompareScreen() {
  const params = useLocalSearchParams<{ id?: string }>();
  const photos = useRecords('photos');
  const isPremium = useIsPremium();
  const [layout, setLayout] = useState<Layout>('sideBySide');
  const [selectedIds, setSelectedIds] = useState<Partial<Record<Slot, string>>>({
    before: params.id === photos.at(-1)?.id ? undefined : params.id,
  });
  const before = photos.find(({ id }) => id === selectedIds.before) ?? photos[0];
  const after = photos.find(({ id }) => id === selectedIds.after) ?? photos.at(-1);
  const otherLayout = layout === 'slider' ? 'sideBySide' : 'slider';
  const layoutButton = isPremium && photos.length > 1 && (
    <TextButton
      label={t(`photos.compare.${otherLayout}`)}
      align="center"
      onPress={() => setLayout(otherLayout)}
    />
  );
  return (
    <PhotoGate>
      <StackPage title={t('photos.compare.title')} trailing={layoutButton}>
        <PremiumGate feature="photoCompare" preview={<PhotoArtwork />}>
          {before && after && photos.length > 1 ? (
            <Comparison
              photos={photos}
              pair={{ before, after }}
              layout={layout}
              onSelect={(slot, { id }) => setSelectedIds({ ...selectedIds, [slot]: id })}
            />
          ) : (
            <EmptyState
              artwork={<PhotoArtwork />}
              title={t('photos.compare.tooFewTitle')}
              message={t('photos.compare.tooFewMessage')}
            >
              <AppButton
                label={t('photos.takePhoto')}
                onPress={() => router.navigate('/photos/camera')}
              />
            </EmptyState>
          )}
        </PremiumGate>
      </StackPage>
    </PhotoGate>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, aspectRatio: PANE_ASPECT_RATIO, borderRadius: radii.surface },
  slotTab: {
    flex: 1,
    justifyContent: 'flex-start',
    borderBottomWidth: 2,
    paddingBottom: spacing.sm,
  },
});
