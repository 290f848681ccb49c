export const reminders = {
  title: 'Reminders',
  privacy: 'Reminders follow your local time and never show a number or a medication name.',
  kinds: {
    weighIn: 'Weigh-in',
    foodNoise: 'Food noise',
    checkIn: 'Check-in',
    cravingPeak: 'Before your craving peak',
  },
  off: 'Off',
  everyDay: 'Every day',
  schedule: '{{days}} at {{time}}',
  dayLabel: '{{name}} on {{day}}',
  timeLabel: '{{name}} time',
  reset: 'Use the defaults for your phase',
  keepOneDay: 'Keep at least one day, or turn the reminder off.',
  weighInPaused: 'Weigh-in reminders are off while weight tracking is paused.',
  peak: {
    hint: 'A prompt 30 minutes before your food noise is usually loudest',
    schedule: '{{schedule}}. The time moves with your logs.',
    waiting: 'Starts once {{logCount}} food-noise logs in {{dayCount}} days show a peak.',
  },
  undetermined: {
    title: 'Reminders are not on yet',
    message: 'The schedule below suits your phase. Change any of it, now or later.',
    action: 'Turn on reminders',
  },
  denied: {
    title: 'Notifications are off for Evenkeel',
    message: 'Allow them in Settings to get these reminders. Your schedule is kept.',
  },
  failed: 'Notifications could not be set up. Try again.',
  notifications: {
    weighIn: { title: 'Time for your weigh-in', body: 'It takes a few seconds to log.' },
    foodNoise: { title: 'How loud is it today?', body: 'Take a moment to notice and log it.' },
    checkIn: { title: 'How was your day?', body: 'Your check-in is four quick questions.' },
    cravingPeak: { title: 'A moment to plan ahead', body: 'Notice how you feel and pick a move.' },
  },
} as const;
