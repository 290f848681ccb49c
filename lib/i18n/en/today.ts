export const today = {
  dateAndWeek: {
    starting: '{{date}}\nStarting, week {{week}}',
    tapering: '{{date}}\nTapering, week {{week}}',
    stopped: '{{date}}\nStopped, week {{week}}',
    maintaining: '{{date}}\nMaintaining, week {{week}}',
  },
  actions: { foodNoise: 'Food noise', checkIn: 'Check-in', weighIn: 'Weigh in' },
  empty: {
    title: 'Log your first weight to see your zone',
    message: 'Your green range is {{min}} to {{max}}.',
    action: 'Log weight',
  },
  paused: {
    title: 'Weight tracking is paused',
    message:
      'Your zone and alerts are hidden. Everything else works as usual. You can resume in Me.',
  },
  aboveGoal: '{{difference}} above your goal.',
  belowGoal: '{{difference}} below your goal.',
  atGoal: 'At your goal.',
  greenDays_one: '{{count}} day in green.',
  greenDays_other: '{{count}} days in green.',
  outdated: 'You last weighed in {{weekCount}} weeks ago. A new weight brings this up to date.',
  belowStart: '{{difference}} below where you started.',
  sinceStart: 'Since you started',
  startingDetail: '{{source}}: {{value}}. {{goalDistance}}',
  openTrack: 'Open Track',
  seePlan: 'See this week’s plan',
  goalQuestion: {
    title: 'Is {{value}} the goal you meant?',
    message: 'It is a long way from your weight, which can mean kilograms and pounds got mixed up.',
    action: 'Check my goal',
  },
  hold: {
    title: 'Level for four weeks',
    message:
      'Your weight has held near {{value}}. If that suits you, make it your goal and your zones will follow.',
    action: 'Hold at this weight',
    confirmTitle: 'Make {{value}} your goal?',
    confirmMessage: 'Past days keep the goal they had.',
    confirm: 'Change goal',
  },
  diary: {
    title: 'Your day',
    foodNoise: 'Food noise logs',
    noFoodNoise: 'Nothing logged today',
    foodNoiseCount_one: '{{count}} log today, {{average}} of 10',
    foodNoiseCount_other: '{{count}} logs today, average {{average}} of 10',
    checkIn: 'Check-ins',
    noCheckIn: 'Not checked in today',
  },
} as const;
