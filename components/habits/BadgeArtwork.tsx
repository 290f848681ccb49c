import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/lib/theme/palette';

import { BADGE_DRAWINGS } from './badgeDrawings';

const TINT_OPACITY = 0.55;
/** Scales the frame about its centre to draw the inner rim. */
const RIM_TRANSFORM = 'translate(4.8 4.8) scale(0.9)';

type Props = { name: keyof typeof BADGE_DRAWINGS; size: number; isLocked?: boolean };

/** Decorative: the text beside the artwork carries its meaning. */
export function BadgeArtwork({ name, size, isLocked = false }: Props) {
  const palette = usePalette();
  const { frame, layers } = BADGE_DRAWINGS[name];
  const earnedColors =
    name === 'greenWeeks4'
      ? { ground: palette.green, ink: palette.greenFill }
      : { ground: palette.action, ink: palette.onAction };
  const { ground, ink } = isLocked
    ? { ground: palette.inputFill, ink: palette.outline }
    : earnedColors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Path d={frame} fill={ground} />
        <Path d={frame} transform={RIM_TRANSFORM} fill="none" stroke={ink} opacity={0.35} />
        {layers.map(({ path, tone, strokeWidth }) => {
          const color = tone === 'ground' ? ground : ink;
          return (
            <Path
              key={path}
              d={path}
              fill={strokeWidth ? 'none' : color}
              stroke={strokeWidth ? color : 'none'}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
              opacity={tone === 'tint' ? TINT_OPACITY : 1}
            />
          );
        })}
      </Svg>
    </View>
  );
}
