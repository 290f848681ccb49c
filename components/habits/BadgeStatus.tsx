import { Bar } from 'react-native-progress';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/layout';
import type { Badge } from '@/lib/core/insights/badges';
import { fromDayNumber } from '@/lib/core/model/localDate';
import { t } from '@/lib/i18n';
import { formatFullDate } from '@/lib/i18n/dates';
import { usePalette } from '@/lib/theme/palette';

/** The date on which a badge was earned, or the progress toward it. */
export function BadgeStatus({ badge: { earnedDay, current, target } }: { badge: Badge }) {
  const palette = usePalette();
  if (earnedDay !== null) {
    return (
      <AppText variant="label" color="action">
        {t('habits.badges.earnedOn', { date: formatFullDate(fromDayNumber(earnedDay)) })}
      </AppText>
    );
  }
  return (
    <Row gap="md" style={{ alignSelf: 'stretch' }}>
      <Column fill aria-hidden>
        <Bar
          animated={false}
          width={null}
          borderWidth={0}
          progress={current / target}
          color={palette.action}
          unfilledColor={palette.inputFill}
        />
      </Column>
      <AppText variant="label" color="secondaryText">
        {t('habits.badges.progress', { current, target })}
      </AppText>
    </Row>
  );
}
