import { useReminderScheduling, useReminderTaps } from '@/components/reminders/reminderEffects';

import { CelebrationBanner } from './CelebrationBanner';
import { useBadgeAwards } from './useBadgeAwards';
import { useCelebrationQueue } from './useCelebrationQueue';
import { useReviewPrompt } from './useReviewPrompt';

export function HabitEffects() {
  const { achievement, advanceQueue } = useCelebrationQueue();
  useBadgeAwards();
  useReviewPrompt(achievement !== undefined);
  useReminderScheduling();
  useReminderTaps();
  if (!achievement) return null;
  return (
    <CelebrationBanner key={achievement.id} achievement={achievement} onFinish={advanceQueue} />
  );
}
