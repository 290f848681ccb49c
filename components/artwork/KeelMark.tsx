import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/lib/theme/palette';
import { radii } from '@/lib/theme/tokens';

import { KEEL_PATHS } from './keelPaths';

/** The welcome picture: the app's boat, level on the water. */
export function KeelMark({ height }: { height: number }) {
  const palette = usePalette();
  return (
    <Svg
      width="100%"
      height={height}
      viewBox="0 0 340 170"
      preserveAspectRatio="xMidYMid slice"
      style={{ borderRadius: radii.surface }}
      aria-hidden
    >
      <Rect x={-100} width={540} height={170} fill={palette.surface} />
      <Circle cx={268} cy={58} r={19} fill={palette.actionFill} />
      <Rect x={-100} y={112} width={540} height={58} fill={palette.actionFill} />
      <Path
        d="M26 128h44M52 142h30M250 128h56M238 142h26"
        stroke={palette.action}
        strokeOpacity={0.35}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <G transform="translate(95 6) scale(1.5)">
        <Path d={KEEL_PATHS.mainsail} fill={palette.action} />
        <Path d={KEEL_PATHS.jib} fill={palette.action} opacity={0.55} />
        <Path d={KEEL_PATHS.hull} fill={palette.text} />
      </G>
    </Svg>
  );
}
