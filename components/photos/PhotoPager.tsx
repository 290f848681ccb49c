import { useState } from 'react';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Column } from '@/components/ui/layout';
import type { ProgressPhoto } from '@/lib/core/model/records';

import { PhotoImage } from './PhotoImage';

const MAX_ZOOM_SCALE = 4;

type Props = {
  photos: readonly ProgressPhoto[];
  index: number;
  onSelect(photo: ProgressPhoto): void;
};

/**
 * One photo per page; swipe to change it and pinch to zoom.
 * Remount it when the order changes, or when `index` changes without a swipe.
 */
export function PhotoPager({ photos, index, onSelect }: Props) {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [initialIndex] = useState(index);

  const selectOffset = (offset: number): void => {
    const pageIndex = Math.round(offset / width);
    const photo = photos[pageIndex];
    if (!photo || pageIndex === index) return;
    onSelect(photo);
  };

  return (
    <Column fill onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <FlatList
        testID="photo-pager"
        tabIndex={0}
        data={photos}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        // A decoded photo takes about 12 MB, so only the neighbouring pages are mounted.
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_data, page) => ({ length: width, offset: width * page, index: page })}
        onScroll={({ nativeEvent }) => selectOffset(nativeEvent.contentOffset.x)}
        style={StyleSheet.absoluteFill}
        renderItem={({ item }) => (
          <ScrollView
            maximumZoomScale={MAX_ZOOM_SCALE}
            alwaysBounceVertical={false}
            showsHorizontalScrollIndicator={false}
            showsVerticalScrollIndicator={false}
            style={{ width, height }}
          >
            <PhotoImage
              photo={item}
              size="full"
              resizeMode="contain"
              detail="message"
              style={{ width, height }}
            />
          </ScrollView>
        )}
      />
    </Column>
  );
}
