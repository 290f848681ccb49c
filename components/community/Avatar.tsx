import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { usePalette } from '@/lib/theme/palette';
import { radii } from '@/lib/theme/tokens';

const AVATAR_SIZE = 40;

/** Shows the capital letters of `handle`, or a figure when it has none, as for a deleted user. */
export function Avatar({ handle = '', isMine = false }: { handle?: string; isMine?: boolean }) {
  const backgroundColor = usePalette()[isMine ? 'actionFill' : 'inputFill'];
  const initials = handle.replace(/[^A-Z]/g, '').slice(0, 2);
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor }]}>
      {initials ? (
        <AppText variant="label" color={isMine ? 'action' : 'text'} maxFontSizeMultiplier={1.2}>
          {initials}
        </AppText>
      ) : (
        <Icon name="person-outline" color="secondaryText" size={18} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
