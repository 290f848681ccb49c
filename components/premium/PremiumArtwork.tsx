import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/lib/theme/palette';
import { radii } from '@/lib/theme/tokens';

const HEIGHT = 112;
const HEAT_OPACITIES = [
  [0.15, 0.15, 0.3, 0.55],
  [0.15, 0.3, 0.55, 0.8],
  [0.15, 0.3, 0.8, 1],
  [0.15, 0.15, 0.3, 0.55],
];
const FIGURE_PATH = 'M9 60c0-14 4-21 13-21s13 7 13 21z';

/** A heat grid, a report and two photos. */
export function PremiumArtwork() {
  const { action, actionFill, surface, divider, text } = usePalette();
  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 330 ${HEIGHT}`}
      style={{ backgroundColor: actionFill, borderRadius: radii.surface }}
      aria-hidden
    >
      {HEAT_OPACITIES.flatMap((row, rowIndex) =>
        row.map((opacity, columnIndex) => (
          <Rect
            key={`${rowIndex}-${columnIndex}`}
            x={22 + columnIndex * 19}
            y={20 + rowIndex * 19}
            width={16}
            height={16}
            rx={4}
            fill={action}
            opacity={opacity}
          />
        )),
      )}
      <Path d={`M113 ${HEIGHT}V22a8 8 0 0 1 8-8h78a8 8 0 0 1 8 8v90z`} fill={surface} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M126 29h38" stroke={text} strokeWidth={4} />
        <Path d="M126 39h54M126 91h68M126 100h46" stroke={divider} strokeWidth={3} />
        <Rect x={124} y={50} width={72} height={30} rx={5} fill={actionFill} />
        <Path d="M128 57c8 1 10 10 20 10s10-3 18-2 14 1 22 0" stroke={text} strokeWidth={2} />
      </G>
      <Circle cx={188} cy={65} r={3.5} fill={action} />
      {[222, 270].map((x, index) => (
        <G key={x} transform={`translate(${x} 26)`}>
          <Rect width={44} height={60} rx={7} fill={surface} />
          <G fill={action} opacity={index === 0 ? 0.4 : 1}>
            <Circle cx={22} cy={26} r={8} />
            <Path d={FIGURE_PATH} />
          </G>
        </G>
      ))}
    </Svg>
  );
}
