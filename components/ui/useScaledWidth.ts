import { useWindowDimensions } from 'react-native';

const MAX_FONT_SCALE = 2;

/** Scales `width` with Dynamic Type. As a `minWidth` in a wrapping row, it stacks the items. */
export function useScaledWidth(width: number): number {
  return width * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
