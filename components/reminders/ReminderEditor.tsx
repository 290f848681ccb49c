import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/rows';
import { useToast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/Touchable';
import {
  ALL_WEEKDAYS,
  type EditableReminderKind,
  type Reminder,
} from '@/lib/core/insights/reminders';
import { useServices } from '@/lib/core/services/context';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

import { describeSchedule, formatWeekday } from './scheduleText';

const REMINDER_ICONS: Record<EditableReminderKind, IconName> = {
  weighIn: 'scale-outline',
  foodNoise: 'pulse-outline',
  checkIn: 'moon-outline',
};

type WeekdayProps = { name: string; weekdays: number[]; onChange(weekdays: number[]): void };

function WeekdayPicker({ name, weekdays, onChange }: WeekdayProps) {
  const palette = usePalette();
  const { haptics } = useServices();
  const showToast = useToast();
  const toggleWeekday = (toggledIndex: number): void => {
    const nextWeekdays = ALL_WEEKDAYS.filter(
      (index) => weekdays.includes(index) !== (index === toggledIndex),
    );
    if (nextWeekdays.length === 0) return showToast({ message: t('reminders.keepOneDay') });
    haptics.playTick();
    onChange(nextWeekdays);
  };
  return (
    <Row justify="space-between" gap="none">
      {ALL_WEEKDAYS.map((index) => {
        const isSelected = weekdays.includes(index);
        const backgroundColor = isSelected ? palette.action : palette.inputFill;
        return (
          <Touchable
            key={index}
            role="checkbox"
            aria-label={t('reminders.dayLabel', { name, day: formatWeekday(index, 'EEEE') })}
            aria-checked={isSelected}
            onPress={() => toggleWeekday(index)}
            style={[styles.weekday, { backgroundColor }]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onAction' : 'secondaryText'}
              maxFontSizeMultiplier={1.6}
            >
              {formatWeekday(index, 'EEEEE')}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

type Props = {
  kind: EditableReminderKind;
  reminder: Reminder;
  onChange(change: Partial<Reminder>): void;
};

export function ReminderEditor({ kind, reminder, onChange }: Props) {
  const { DatePicker } = useServices();
  const { isEnabled, weekdays, hour, minute } = reminder;
  const name = t(`reminders.kinds.${kind}`);
  return (
    <Column>
      <SwitchRow
        icon={REMINDER_ICONS[kind]}
        title={name}
        subtitle={isEnabled ? describeSchedule(reminder) : t('reminders.off')}
        value={isEnabled}
        onChange={(value) => onChange({ isEnabled: value })}
      />
      {isEnabled && (
        <Column gap="md" style={styles.schedule}>
          <WeekdayPicker
            name={name}
            weekdays={weekdays}
            onChange={(value) => onChange({ weekdays: value })}
          />
          <Row justify="space-between" wrap>
            <AppText>{t('common.time')}</AppText>
            <DatePicker
              label={t('reminders.timeLabel', { name })}
              mode="time"
              // A date without a clock change, on which every time exists.
              value={new Date(2001, 0, 1, hour, minute)}
              onChange={(time) => onChange({ hour: time.getHours(), minute: time.getMinutes() })}
            />
          </Row>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  schedule: { paddingTop: spacing.md, paddingBottom: spacing.section },
  weekday: { width: sizes.touchTarget, alignItems: 'center', borderRadius: radii.pill },
});
