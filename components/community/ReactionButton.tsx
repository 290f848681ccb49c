import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import type { Post, ReactionKind } from '@/lib/core/community/types';
import { useServices } from '@/lib/core/services/context';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { radii, spacing } from '@/lib/theme/tokens';

import { useReaction } from './useReaction';

const ICON_NAMES = { heart: 'heart', clap: 'hand-left', strong: 'barbell' } as const;

type Props = { post: Post; kind: ReactionKind; disabled: boolean };

export function ReactionButton({ post, kind, disabled }: Props) {
  const { haptics } = useServices();
  const { isActive, count, toggleReaction } = useReaction(post, kind);
  const backgroundColor = usePalette()[isActive ? 'actionFill' : 'inputFill'];
  const color = isActive ? 'action' : 'secondaryText';
  const iconName = ICON_NAMES[kind];
  return (
    <Touchable
      role="checkbox"
      aria-label={t(`community.reaction.${kind}`, { count })}
      aria-checked={isActive}
      disabled={disabled}
      onPress={() => {
        haptics.playTick();
        toggleReaction();
      }}
    >
      <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
        <Icon name={isActive ? iconName : `${iconName}-outline`} color={color} size={18} />
        <AppText variant="label" color={color}>
          {count}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radii.pill, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
