import type { ColorName } from '@/lib/theme/tokens';

/** Indexed by intensity. The scale skips the middle opacities, on which no text reaches 4.5:1. */
const OPACITIES = [0.12, 0.16, 0.21, 0.26, 0.32, 0.38, 0.45, 0.8, 0.87, 0.94, 1];

/** Returns the opacity of the action colour for an integer `intensity`, and the text colour on it. */
export function getHeatStyle(intensity: number): { opacity: number; textColor: ColorName } {
  const opacity = OPACITIES[intensity] ?? 1;
  return { opacity, textColor: opacity > 0.5 ? 'onAction' : 'text' };
}
