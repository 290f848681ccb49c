import { StyleSheet } from 'react-native';

import { usePalette } from '@/lib/theme/palette';
import { radii, sizes } from '@/lib/theme/tokens';

import { AppText } from './AppText';
import { Column } from './layout';

/** A rating at the start of a row. `isHigh` fills it with the action colour. */
export function ValueTile({ value, isHigh }: { value: number; isHigh: boolean }) {
  const backgroundColor = usePalette()[isHigh ? 'action' : 'actionFill'];
  return (
    <Column align="center" justify="center" style={[styles.tile, { backgroundColor }]}>
      <AppText variant="button" color={isHigh ? 'onAction' : 'action'}>
        {value}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, borderRadius: radii.input },
});
