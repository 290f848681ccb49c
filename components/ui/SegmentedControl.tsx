import { StyleSheet } from 'react-native';

import { useServices } from '@/lib/core/services/context';
import { usePalette } from '@/lib/theme/palette';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

import { AppText } from './AppText';
import { Row } from './layout';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string; spokenLabel?: string }[];
  value: Value | null;
  onChange(value: Value): void;
};

export function SegmentedControl<Value>({ label, options, value, onChange }: Props<Value>) {
  const palette = usePalette();
  const { haptics } = useServices();
  const selectedColors = { backgroundColor: palette.selectedFill, borderColor: palette.divider };
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="none"
      align="stretch"
      style={[styles.track, { backgroundColor: palette.inputFill }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.spokenLabel}
            aria-checked={isSelected}
            onPress={() => {
              haptics.playTick();
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && selectedColors]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'text' : 'secondaryText'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.surface, padding: spacing.xxs },
  segment: {
    flex: 1,
    borderRadius: radii.input,
    borderWidth: sizes.border,
    borderColor: 'transparent',
  },
});
