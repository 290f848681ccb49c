import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import type { ProgressPhoto } from '@/lib/core/model/records';
import { usePalette } from '@/lib/theme/palette';
import { radii, spacing } from '@/lib/theme/tokens';

import { describePhoto, PHOTO_ASPECT_RATIO, PhotoImage } from './PhotoImage';

const ITEM_WIDTH = 60;
/** The count of items that stay visible to the left of the selected one. */
const LEADING_ITEM_COUNT = 2;

type Props = {
  label: string;
  photos: readonly ProgressPhoto[];
  selectedPhoto: ProgressPhoto;
  onSelect(photo: ProgressPhoto): void;
};

/** A row of thumbnails, oldest first, that starts scrolled to `selectedPhoto`. */
export function PhotoStrip({ label, photos, selectedPhoto, onSelect }: Props) {
  const { action } = usePalette();
  const { width } = useWindowDimensions();
  const lastStartIndex = photos.length - Math.floor(width / ITEM_WIDTH) + 1;
  const startIndex = Math.min(photos.indexOf(selectedPhoto) - LEADING_ITEM_COUNT, lastStartIndex);
  return (
    <FlatList
      role="radiogroup"
      aria-label={label}
      data={photos}
      extraData={selectedPhoto}
      horizontal
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={Math.max(0, startIndex)}
      windowSize={5}
      getItemLayout={(_data, index) => ({ length: ITEM_WIDTH, offset: ITEM_WIDTH * index, index })}
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <Touchable
          role="radio"
          aria-label={describePhoto(item)}
          aria-checked={item === selectedPhoto}
          onPress={() => onSelect(item)}
          style={[styles.item, item === selectedPhoto && { borderColor: action }]}
        >
          <PhotoImage photo={item} size="thumbnail" detail="icon" style={styles.thumbnail} />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter },
  item: {
    width: ITEM_WIDTH,
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.input,
  },
  thumbnail: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.input - spacing.xs },
});
