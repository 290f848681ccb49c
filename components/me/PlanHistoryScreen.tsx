import { PHASE_ICONS } from '@/components/setup/PhaseFields';
import { Column } from '@/components/ui/layout';
import { StackPage } from '@/components/ui/pages';
import { ListRow } from '@/components/ui/rows';
import { listZoneTargets } from '@/lib/core/insights/zoneHistory';
import { fromDayNumber } from '@/lib/core/model/localDate';
import { formatMeasurement } from '@/lib/core/model/units';
import { useProfile, useRecords } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { formatFullDate } from '@/lib/i18n/dates';

export function PlanHistoryScreen() {
  const { unit } = useProfile();
  const targets = listZoneTargets('weight', useRecords('goals'), []);
  const goalRows = targets.map(({ day, baseline, greenPct, yellowPct }) => {
    const date = fromDayNumber(day);
    return {
      date,
      icon: 'locate-outline' as const,
      title: t('me.planHistoryGoal', { value: formatMeasurement('weight', baseline, unit) }),
      subtitle: t('me.planHistoryTolerance', { date: formatFullDate(date), greenPct, yellowPct }),
    };
  });
  const phaseRows = useRecords('phases').map(({ date, phase }) => ({
    date,
    icon: PHASE_ICONS[phase],
    title: t(`common.phase.${phase}`),
    subtitle: formatFullDate(date),
  }));
  const rows = [...goalRows, ...phaseRows].sort((first, second) =>
    second.date.localeCompare(first.date),
  );
  return (
    <StackPage title={t('me.planHistory')} subtitle={t('me.planHistorySubtitle')}>
      <Column>
        {rows.map(({ date, ...row }) => (
          <ListRow key={date + row.title} {...row} />
        ))}
      </Column>
    </StackPage>
  );
}
