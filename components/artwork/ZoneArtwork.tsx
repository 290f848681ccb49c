import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/lib/theme/palette';
import { radii } from '@/lib/theme/tokens';

/** Empty zone bands, shown where the chart will be. */
export function ZoneArtwork() {
  const palette = usePalette();
  return (
    <Svg
      width="100%"
      height={132}
      viewBox="0 0 340 132"
      preserveAspectRatio="xMidYMid slice"
      style={{ borderRadius: radii.surface }}
      aria-hidden
    >
      <Rect width={340} height={132} fill={palette.redFill} opacity={0.6} />
      <Rect y={12} width={340} height={108} fill={palette.canvas} />
      <Rect y={12} width={340} height={108} fill={palette.yellowFill} opacity={0.6} />
      <Rect y={39} width={340} height={54} fill={palette.greenFill} />
      <Path
        d="M48 70C90 52 120 54 160 66S240 76 340 60"
        fill="none"
        stroke={palette.secondaryText}
        strokeWidth={2}
        strokeDasharray="1 7"
        strokeLinecap="round"
      />
      <Circle cx={48} cy={70} r={7} fill={palette.action} stroke={palette.canvas} strokeWidth={3} />
    </Svg>
  );
}
