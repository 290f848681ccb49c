import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/buttons';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import type { Badge } from '@/lib/core/insights/badges';
import { t } from '@/lib/i18n';
import { spacing } from '@/lib/theme/tokens';

import { BadgeArtwork } from './BadgeArtwork';

const ARTWORK_SIZE = 68;
const TILE_WIDTH = 84;

/** Orders earned badges newest first, then locked badges by how close they are. */
function compareBadges(first: Badge, second: Badge): number {
  return (
    (second.earnedDay ?? 0) - (first.earnedDay ?? 0) ||
    second.current / second.target - first.current / first.target
  );
}

function describeStatus({ earnedDay, current, target }: Badge): string {
  if (earnedDay !== null) return t('habits.badges.earned');
  return target > 1 ? t('habits.badges.progress', { current, target }) : t('habits.badges.locked');
}

function BadgeTile({ badge }: { badge: Badge }) {
  const { code, earnedDay } = badge;
  const name = t(`habits.badges.names.${code}`);
  const status = describeStatus(badge);
  return (
    <Touchable
      aria-label={t('habits.badges.label', { name, status })}
      onPress={() => router.navigate({ pathname: '/badge', params: { code } })}
      style={styles.tile}
    >
      <BadgeArtwork name={code} size={ARTWORK_SIZE} isLocked={earnedDay === null} />
      <AppText variant="caption" style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {status}
      </AppText>
    </Touchable>
  );
}

export function BadgeShelf({ badges }: { badges: Badge[] }) {
  return (
    <Section
      title={t('habits.badges.title')}
      gap="md"
      trailing={
        <TextButton
          label={t('habits.badges.seeAll', { total: badges.length })}
          align="center"
          onPress={() => router.navigate('/badges')}
        />
      }
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.shelf}
        contentContainerStyle={styles.shelfContent}
      >
        {[...badges].sort(compareBadges).map((badge) => (
          <BadgeTile key={badge.code} badge={badge} />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -spacing.gutter },
  shelfContent: { paddingHorizontal: spacing.lg },
  tile: { minWidth: TILE_WIDTH, alignItems: 'center', paddingHorizontal: spacing.xs },
  name: { marginTop: spacing.xs },
});
