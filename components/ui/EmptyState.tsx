import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/lib/theme/palette';
import { radii, spacing } from '@/lib/theme/tokens';

import { AppText, HintText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';

type Props = PropsWithChildren<{
  title: string;
  message: string;
  icon?: IconName;
  artwork?: ReactNode;
}>;

/** Says what will appear here. `children` are the actions that lead there. */
export function EmptyState({ title, message, icon, artwork, children }: Props) {
  const backgroundColor = usePalette().actionFill;
  return (
    <Column gap="lg" style={!artwork && styles.container}>
      {artwork}
      {icon && (
        <Column align="center" justify="center" style={[styles.iconCircle, { backgroundColor }]}>
          <Icon name={icon} size={32} />
        </Column>
      )}
      <Column gap="xs" style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <HintText align="center">{message}</HintText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.section },
  text: { paddingHorizontal: spacing.lg },
  iconCircle: { width: 72, height: 72, borderRadius: radii.pill, alignSelf: 'center' },
});
