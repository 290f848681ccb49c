import { router } from 'expo-router';

import { useReminderPermission } from '@/components/reminders/useReminderPermission';
import { HintText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/buttons';
import { Section } from '@/components/ui/Section';
import { t } from '@/lib/i18n';

import { StreakStrip } from './StreakStrip';
import { describeStreak } from './streakText';
import { useHabitSummary } from './useHabitSummary';

/** The reminder link shows for this many days from the first log. */
const REMINDER_OFFER_DAYS = 7;

export function StreakSummary() {
  const summary = useHabitSummary();
  const { permission } = useReminderPermission();
  const { title, detail, hint } = describeStreak(summary);
  const firstLogDay = summary.loggedRuns[0]?.start ?? summary.day;
  const isOfferingReminder =
    permission === 'undetermined' && summary.day - firstLogDay < REMINDER_OFFER_DAYS;
  return (
    <Section title={title} trailing={detail && <HintText>{detail}</HintText>} gap="md">
      <StreakStrip summary={summary} />
      {hint && <HintText>{hint}</HintText>}
      {isOfferingReminder && (
        <TextButton
          label={t('habits.streak.setReminder')}
          onPress={() => router.navigate('/reminders')}
        />
      )}
    </Section>
  );
}
