import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import type { Achievement } from '@/lib/core/insights/achievements';
import { useServices } from '@/lib/core/services/context';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { motion, radii, sizes, spacing } from '@/lib/theme/tokens';

import { BadgeArtwork } from './BadgeArtwork';

/** Lets the sheet close and the haptic of the save finish first. */
const START_DELAY_MS = 400;
const VISIBLE_MS = 3000;
const TIMING = { duration: motion.standardMs, easing: Easing.out(Easing.cubic) };
/** Keeps the banner within the title row of the screen below it. */
const MAX_FONT_SCALE = 1.1;

function getName(achievement: Achievement): string {
  return achievement.type === 'badge'
    ? t(`habits.badges.names.${achievement.code}`)
    : t(`habits.milestones.reached.${achievement.track.kind}`, { count: achievement.target });
}

type Props = { achievement: Achievement; onFinish(): void };

/** Covers only the page title and passes touches through. */
export function CelebrationBanner({ achievement, onFinish }: Props) {
  const { haptics } = useServices();
  const backgroundColor = usePalette().actionFill;
  const top = useSafeAreaInsets().top + spacing.xs;
  const visibility = useSharedValue(0);
  const heading = t(`habits.celebration.${achievement.type}`);
  const name = getName(achievement);

  useEffect(() => {
    const showBanner = (): void => {
      visibility.set(withTiming(1, TIMING));
      haptics.playSuccess();
      AccessibilityInfo.announceForAccessibility(`${heading}: ${name}`);
    };
    const timers = [
      setTimeout(showBanner, START_DELAY_MS),
      setTimeout(() => visibility.set(withTiming(0, TIMING)), START_DELAY_MS + VISIBLE_MS),
      setTimeout(onFinish, START_DELAY_MS + VISIBLE_MS + TIMING.duration),
    ];
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [visibility, haptics, heading, name, onFinish]);

  const bannerStyle = useAnimatedStyle(() => ({
    opacity: visibility.get(),
    transform: [{ translateY: (visibility.get() - 1) * spacing.md }],
  }));
  const artworkStyle = useAnimatedStyle(() => ({
    transform: [{ scale: visibility.get() }, { rotate: `${(visibility.get() - 1) * 45}deg` }],
  }));

  return (
    <Animated.View accessible style={[styles.banner, { top, backgroundColor }, bannerStyle]}>
      <Animated.View style={artworkStyle}>
        <BadgeArtwork
          name={achievement.type === 'badge' ? achievement.code : 'milestone'}
          size={sizes.touchTarget}
        />
      </Animated.View>
      <Column fill>
        <AppText variant="caption" color="action" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {heading}
        </AppText>
        <AppText variant="button" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {name}
        </AppText>
      </Column>
      <Icon name="sparkles-outline" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.surface,
  },
});
