import { StyleSheet } from 'react-native';

import { usePalette } from '@/lib/theme/palette';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  isSelected?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
  onPress(): void;
};

export function ChoiceChip({ label, isSelected = false, role = 'checkbox', onPress }: Props) {
  const palette = usePalette();
  const colors = isSelected
    ? { backgroundColor: palette.action, borderColor: palette.action }
    : { borderColor: palette.divider };
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, colors]}
    >
      <AppText variant="label" color={isSelected ? 'onAction' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    borderRadius: radii.input,
    borderWidth: sizes.border,
    paddingHorizontal: spacing.md + spacing.xxs,
    maxWidth: '100%',
  },
});
