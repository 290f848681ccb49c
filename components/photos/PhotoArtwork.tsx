import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/lib/theme/palette';
import { spacing } from '@/lib/theme/tokens';

const ARTWORK_HEIGHT = 170;

type PrintProps = { transform: string; fill: string; figureOpacity: number };

function PhotoPrint({ transform, fill, figureOpacity }: PrintProps) {
  const palette = usePalette();
  return (
    <G transform={transform}>
      <Rect width={100} height={132} rx={12} fill={palette.surface} stroke={palette.divider} />
      <Rect x={8} y={8} width={84} height={104} rx={6} fill={fill} />
      <G fill={palette.action} opacity={figureOpacity}>
        <Circle cx={50} cy={47} r={15} />
        <Path d="M20 112V94c0-15 12-27 27-27h6c15 0 27 12 27 27v18z" />
      </G>
    </G>
  );
}

/** Two photo prints, optionally with a padlock. */
export function PhotoArtwork({ hasLock = false }: { hasLock?: boolean }) {
  const palette = usePalette();
  return (
    <Svg
      width="100%"
      height={ARTWORK_HEIGHT}
      viewBox="0 0 240 170"
      style={{ marginTop: spacing.lg }}
      aria-hidden
    >
      <PhotoPrint
        transform="translate(22 24) rotate(-8)"
        fill={palette.inputFill}
        figureOpacity={0.25}
      />
      <PhotoPrint
        transform="translate(116 8) rotate(6)"
        fill={palette.actionFill}
        figureOpacity={0.6}
      />
      {hasLock && (
        <G transform="translate(120 136)">
          <Circle r={30} fill={palette.action} stroke={palette.canvas} strokeWidth={5} />
          <Path
            d="M-7-3v-5a7 7 0 0 1 14 0v5"
            fill="none"
            stroke={palette.onAction}
            strokeWidth={3}
          />
          <Rect x={-12} y={-4} width={24} height={18} rx={4} fill={palette.onAction} />
          <Circle cy={5} r={2.5} fill={palette.action} />
        </G>
      )}
    </Svg>
  );
}
