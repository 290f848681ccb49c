import { useState } from 'react';
import { Image, type ImageProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText, HintText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import type { ProgressPhoto } from '@/lib/core/model/records';
import type { ImageSize } from '@/lib/core/services/photoFiles';
import { t } from '@/lib/i18n';
import { formatFullDate } from '@/lib/i18n/dates';
import { usePalette } from '@/lib/theme/palette';
import { spacing } from '@/lib/theme/tokens';

import { useImageSource } from './useImageSource';

/** Width over height of the camera's frame. */
export const PHOTO_ASPECT_RATIO = 3 / 4;

const PLACEHOLDER_ICONS = {
  missing: 'cloud-download-outline',
  unreadable: 'image-outline',
} as const;

export function describePhoto({ date }: ProgressPhoto): string {
  return t('photos.photoLabel', { date: formatFullDate(date) });
}

/** An image that fills its parent and keeps its colours under Smart Invert. */
export function FillImage({ uri, style, ...props }: ImageProps & { uri: string }) {
  return (
    <Image
      testID="photo-image"
      accessibilityIgnoresInvertColors
      source={{ uri }}
      style={[StyleSheet.absoluteFill, style]}
      {...props}
    />
  );
}

type Props = {
  photo: ProgressPhoto;
  size: ImageSize;
  resizeMode?: 'cover' | 'contain';
  /** How much the placeholder of an absent file says. */
  detail?: 'icon' | 'title' | 'message';
  style?: StyleProp<ViewStyle>;
};

/** A stored photo, or why it cannot be shown. A thumbnail is labelled by the control around it. */
export function PhotoImage({ photo, size, resizeMode = 'cover', detail = 'title', style }: Props) {
  const { inputFill } = usePalette();
  const source = useImageSource(photo.localFileName, size);
  const [failedUri, setFailedUri] = useState<string>();
  const uri = source.status === 'ready' && source.uri !== failedUri ? source.uri : undefined;
  const problem = source.status === 'missing' ? 'missing' : 'unreadable';
  const backgroundColor = uri && resizeMode === 'contain' ? undefined : inputFill;
  return (
    <Column justify="center" style={[styles.frame, { backgroundColor }, style]}>
      {uri !== undefined && (
        <FillImage
          key={uri}
          uri={uri}
          resizeMode={resizeMode}
          accessible={size === 'full'}
          aria-label={size === 'full' ? describePhoto(photo) : undefined}
          onError={() => setFailedUri(uri)}
        />
      )}
      {uri === undefined && source.status !== 'loading' && (
        <Column gap="xs" align="center" style={styles.placeholder}>
          <Icon name={PLACEHOLDER_ICONS[problem]} color="secondaryText" />
          {detail !== 'icon' && (
            <AppText variant={detail === 'title' ? 'caption' : 'rowTitle'} align="center">
              {t(`photos.file.${problem}`)}
            </AppText>
          )}
          {detail === 'message' && (
            <HintText align="center" style={styles.message}>
              {t(`photos.file.${problem}Message`)}
            </HintText>
          )}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  placeholder: { padding: spacing.sm },
  message: { paddingHorizontal: spacing.section },
});
