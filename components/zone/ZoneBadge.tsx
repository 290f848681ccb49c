import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import type { ZoneDirection, ZoneStatus } from '@/lib/core/insights/metricStatus';
import type { Metric } from '@/lib/core/model/units';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

const DIRECTION_ICONS: Record<ZoneDirection, IconName> = {
  inRange: 'checkmark-circle',
  above: 'arrow-up-circle',
  approaching: 'trending-down',
  below: 'arrow-down-circle',
};

/** A zone as colour, word, icon and direction. A waist below its range is neutral. */
export function ZoneBadge({
  metric,
  status: { zone, direction },
}: {
  metric: Metric;
  status: ZoneStatus;
}) {
  const palette = usePalette();
  const isNeutral = metric === 'waist' && direction === 'below';
  const color = isNeutral ? 'secondaryText' : zone;
  const backgroundColor = isNeutral ? palette.inputFill : palette[`${zone}Fill`];
  const label = isNeutral
    ? t('track.belowBaseline')
    : t('track.badge', {
        zone: t(`common.zone.${zone}`),
        direction: t(`track.direction.${direction}`),
      });
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      <Icon name={DIRECTION_ICONS[direction]} color={color} size={sizes.smallIcon} />
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.pill, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
