import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/layout';
import { usePalette } from '@/lib/theme/palette';
import { radii, spacing } from '@/lib/theme/tokens';

type Props = {
  label: string;
  valueText?: string;
  /** From 0 to 1. */
  fraction: number;
};

export function ShareBar({ label, valueText, fraction }: Props) {
  const palette = usePalette();
  return (
    <Column gap="xs" accessible>
      <Row justify="space-between">
        <Column fill>
          <AppText variant="subtitle">{label}</AppText>
        </Column>
        {valueText && <AppText variant="label">{valueText}</AppText>}
      </Row>
      <View style={[styles.bar, { backgroundColor: palette.inputFill }]}>
        <View
          style={[styles.bar, { backgroundColor: palette.action, width: `${fraction * 100}%` }]}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { height: spacing.sm, borderRadius: radii.pill } });
