import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, HintText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Divider, Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import type { MilestoneTrack } from '@/lib/core/insights/milestones';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

const LINE_HEIGHT = 4;
const MARKER_HEIGHT = 28;

function formatAmount({ kind }: MilestoneTrack, count: number): string {
  return t(kind === 'activity' ? 'habits.milestones.hourCount' : 'habits.dayCount', { count });
}

function describeMilestones(track: MilestoneTrack): string[] {
  const reached = track.milestones.filter(({ reachedDay }) => reachedDay !== null);
  const next = track.kind === 'earlierPhase' ? undefined : track.milestones[reached.length];
  const targets = reached.map(({ target }) => formatAmount(track, target)).join(', ');
  return [
    ...(targets ? [t('habits.milestones.reachedList', { targets })] : []),
    ...(next ? [t('habits.milestones.next', { target: formatAmount(track, next.target) })] : []),
  ];
}

/** A line that fills with `track.current`, through one marker per milestone. */
function MilestonePath({ track: { milestones, current } }: { track: MilestoneTrack }) {
  const palette = usePalette();
  return (
    <Row gap="xs">
      {milestones.map(({ target, reachedDay }, index) => {
        const start = milestones[index - 1]?.target ?? 0;
        const fraction = Math.min(1, Math.max(0, (current - start) / (target - start)));
        const isReached = reachedDay !== null;
        const backgroundColor = isReached ? palette.actionFill : palette.inputFill;
        return (
          <Fragment key={target}>
            <Column fill style={[styles.line, { backgroundColor: palette.inputFill }]}>
              <View
                style={[
                  styles.line,
                  { width: `${fraction * 100}%`, backgroundColor: palette.action },
                ]}
              />
            </Column>
            <Row gap="xxs" style={[styles.marker, { backgroundColor }]}>
              {isReached && <Icon name="checkmark" size={sizes.smallIcon} />}
              <AppText
                variant="caption"
                color={isReached ? 'action' : 'secondaryText'}
                maxFontSizeMultiplier={1.3}
              >
                {target}
              </AppText>
            </Row>
          </Fragment>
        );
      })}
    </Row>
  );
}

function MilestoneRow({ track }: { track: MilestoneTrack }) {
  const phase = track.phase ? t(`common.phase.${track.phase}`) : '';
  const title = t(`habits.milestones.tracks.${track.kind}`, { phase });
  const amount = formatAmount(track, track.current);
  const details = describeMilestones(track);
  return (
    <Column accessible role="img" aria-label={[title, amount, ...details].join('. ')}>
      <Column gap="sm" style={styles.row}>
        <Row justify="space-between" wrap>
          <AppText variant="rowTitle">{title}</AppText>
          <HintText>{amount}</HintText>
        </Row>
        {track.kind === 'earlierPhase' ? (
          <HintText>{details[0]}</HintText>
        ) : (
          <MilestonePath track={track} />
        )}
      </Column>
      <Divider />
    </Column>
  );
}

export function MilestoneList({ tracks }: { tracks: MilestoneTrack[] }) {
  return (
    <Section title={t('habits.milestones.title')}>
      {tracks.map((track) => (
        <MilestoneRow key={track.id} track={track} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.lg },
  line: { height: LINE_HEIGHT, borderRadius: radii.pill },
  marker: { minHeight: MARKER_HEIGHT, borderRadius: radii.pill, paddingHorizontal: spacing.sm },
});
