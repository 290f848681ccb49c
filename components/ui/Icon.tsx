import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import { usePalette } from '@/lib/theme/palette';
import { type ColorName, sizes } from '@/lib/theme/tokens';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = { name: IconName; color?: ColorName; size?: number };

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({ name, color = 'action', size = sizes.icon }: Props) {
  return <Ionicons name={name} color={usePalette()[color]} size={size} aria-hidden />;
}
