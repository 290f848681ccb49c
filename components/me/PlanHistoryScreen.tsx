import { useDeleteWithUndo, useWrite } from '@/components/forms/useWrite';
import { PHASE_ICONS } from '@/components/setup/PhaseFields';
import { IconButton, trailingIconStyle } from '@/components/ui/buttons';
import { Column } from '@/components/ui/layout';
import { StackPage } from '@/components/ui/pages';
import { ListRow } from '@/components/ui/rows';
import { listZoneTargets } from '@/lib/core/insights/zoneHistory';
import { fromDayNumber } from '@/lib/core/model/localDate';
import type { Goal } from '@/lib/core/model/records';
import { sliceByDate } from '@/lib/core/model/sorted';
import { formatMeasurement } from '@/lib/core/model/units';
import { useProfile, useRecords } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { formatFullDate } from '@/lib/i18n/dates';

/** `goals` are the records of one row: its goal and the waist baseline changes that followed. */
function DeleteGoalButton({ title, goals }: { title: string; goals: Goal[] }) {
  const runWrite = useWrite();
  const deleteWithUndo = useDeleteWithUndo();
  return (
    <IconButton
      label={t('me.planHistoryDelete', { title })}
      icon="trash-outline"
      color="secondaryText"
      size={20}
      onPress={() => runWrite(() => deleteWithUndo('goals', ...goals))}
      style={trailingIconStyle}
    />
  );
}

export function PlanHistoryScreen() {
  const { unit } = useProfile();
  const goals = useRecords('goals');
  const targets = listZoneTargets('weight', goals, []);
  const goalRows = targets.map(({ day, baseline, greenPct, yellowPct }, index) => {
    const date = fromDayNumber(day);
    const title = t('me.planHistoryGoal', { value: formatMeasurement('weight', baseline, unit) });
    const nextTarget = targets[index + 1];
    return {
      date,
      icon: 'locate-outline' as const,
      title,
      subtitle: t('me.planHistoryTolerance', { date: formatFullDate(date), greenPct, yellowPct }),
      // The current goal has no button, so a goal always remains.
      trailing: nextTarget && (
        <DeleteGoalButton
          title={title}
          goals={sliceByDate(goals, date, fromDayNumber(nextTarget.day - 1))}
        />
      ),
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
