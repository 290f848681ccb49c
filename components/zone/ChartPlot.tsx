import { memo } from 'react';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';
import { Curve, VictoryLine, VictoryScatter } from 'victory-native';

import type { ChartBand, ChartData } from '@/lib/core/insights/trendChart';
import { getZoneLimits } from '@/lib/core/insights/zone';
import { usePalette } from '@/lib/theme/palette';
import { spacing, textVariants } from '@/lib/theme/tokens';

import { type ChartScale, PLOT_INSET } from './chartScale';

export type ChartMarker = { day: number; label: string };

const OUTER_BAND_OPACITY = 0.6;
/** Markers closer than this share one label, in points. */
const MIN_LABEL_DISTANCE = 96;

function ZoneBands({ band, data, scale }: { band: ChartBand; data: ChartData; scale: ChartScale }) {
  const palette = usePalette();
  const { yellowMin, greenMin, greenMax, yellowMax } = getZoneLimits(band.target);
  const left = band.firstDay === data.firstDay ? 0 : scale.toX(band.firstDay - 0.5);
  const right = band.lastDay === data.lastDay ? scale.width : scale.toX(band.lastDay + 0.5);
  const stripes = [
    { top: data.maxValue, bottom: yellowMax, fill: palette.redFill, opacity: OUTER_BAND_OPACITY },
    { top: yellowMax, bottom: greenMax, fill: palette.yellowFill, opacity: OUTER_BAND_OPACITY },
    { top: greenMax, bottom: greenMin, fill: palette.greenFill, opacity: 1 },
    { top: greenMin, bottom: yellowMin, fill: palette.yellowFill, opacity: OUTER_BAND_OPACITY },
    { top: yellowMin, bottom: data.minValue, fill: palette.redFill, opacity: OUTER_BAND_OPACITY },
  ];
  const goalY = scale.toY(band.target.baseline);
  return (
    <G>
      {stripes.map(({ top, bottom, ...paint }, index) => (
        <Rect
          key={index}
          x={left}
          width={right - left}
          y={scale.toY(top)}
          height={Math.max(0, scale.toY(bottom) - scale.toY(top))}
          {...paint}
        />
      ))}
      <Line
        x1={left}
        x2={right}
        y1={goalY}
        y2={goalY}
        stroke={palette.green}
        strokeDasharray="2 4"
        opacity={0.7}
      />
    </G>
  );
}

function MarkerLine({ x, label, scale }: { x: number; label?: string; scale: ChartScale }) {
  const { secondaryText } = usePalette();
  const isNearRightEdge = x > scale.width - MIN_LABEL_DISTANCE;
  return (
    <G>
      <Line x1={x} x2={x} y1={0} y2={scale.height} stroke={secondaryText} opacity={0.4} />
      <Text
        x={x + (isNearRightEdge ? -spacing.xs : spacing.xs)}
        y={scale.height - spacing.xs}
        textAnchor={isNearRightEdge ? 'end' : 'start'}
        fill={secondaryText}
        fontFamily={textVariants.tab.fontFamily}
        fontSize={textVariants.tab.fontSize}
      >
        {label}
      </Text>
    </G>
  );
}

/** Sparse readings lie on the line, so their dots must be wider than it. */
function getDotRadius(readingCount: number): number {
  if (readingCount > 60) return 1.8;
  return readingCount > 15 ? 2.3 : 4;
}

// Victory injects `x`, `y` and `d`. Its own primitives would add an accessibility node per dot.
function ReadingDot({
  x,
  y,
  radius,
  color,
}: {
  x?: number;
  y?: number;
  radius: number;
  color: string;
}) {
  return <Circle cx={x} cy={y} r={radius} fill={color} opacity={0.32} />;
}

function TrendPath({ d, color }: { d?: string; color: string }) {
  return <Path d={d} fill="none" stroke={color} strokeWidth={2.2} strokeLinecap="round" />;
}

type Props = { data: ChartData; scale: ChartScale; markers: readonly ChartMarker[] };

/** Zone bands, readings as dots and the zone's value as the line. */
export const ChartPlot = memo(function ChartPlot({ data, scale, markers }: Props) {
  const palette = usePalette();
  const { width, height } = scale;
  const victoryProps = {
    standalone: false,
    width,
    height,
    x: 'day',
    padding: { left: PLOT_INSET, right: PLOT_INSET },
    domain: {
      x: [data.firstDay, data.lastDay] as [number, number],
      y: [data.minValue, data.maxValue] as [number, number],
    },
    groupComponent: <G />,
  };
  const readings = data.points.filter(({ reading }) => reading !== null);
  return (
    <Svg width={width} height={height}>
      {data.bands.length === 0 && <Rect width={width} height={height} fill={palette.surface} />}
      {data.bands.map((band) => (
        <ZoneBands key={band.firstDay} band={band} data={data} scale={scale} />
      ))}
      {markers.map(({ day, label }, index) => {
        const x = scale.toX(day - 0.5);
        const hasRoom = scale.toX(markers[index + 1]?.day ?? Infinity) - x > MIN_LABEL_DISTANCE;
        return (
          <MarkerLine
            key={`${day}${label}`}
            x={x}
            label={hasRoom ? label : undefined}
            scale={scale}
          />
        );
      })}
      {readings.length > 0 && (
        <VictoryScatter
          {...victoryProps}
          data={readings}
          y="reading"
          dataComponent={<ReadingDot radius={getDotRadius(readings.length)} color={palette.text} />}
        />
      )}
      {data.points.length > 1 && (
        <VictoryLine
          {...victoryProps}
          data={data.points}
          y="zoneValue"
          interpolation="monotoneX"
          dataComponent={<Curve pathComponent={<TrendPath color={palette.text} />} />}
        />
      )}
    </Svg>
  );
});
