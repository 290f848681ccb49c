import type { Tip } from './tip';

export const STOPPED_TIPS: readonly Tip[] = [
  {
    id: 'biology',
    topic: 'appetite',
    text: 'More hunger after weight loss is biology, not weak will.',
    sourceIds: ['polidori2016'],
  },
  {
    id: 'bookCheckUp',
    topic: 'medication',
    text: 'Regain tends to be quickest in the first months. That is a good time to book a check-up.',
    sourceIds: ['budini2026'],
  },
  {
    id: 'stillBelowStart',
    topic: 'weight',
    text: 'Some regain is common. On average, people in trials were still below their starting weight a year on.',
    sourceIds: ['wilding2022', 'aronne2024'],
  },
  {
    id: 'peopleDifferStopped',
    topic: 'weight',
    text: 'People differ widely after stopping. In one trial, about 1 in 6 kept off at least 80% of what they had lost for a year.',
    sourceIds: ['aronne2024', 'horn2025'],
  },
  {
    id: 'averageRegain',
    topic: 'weight',
    text: 'After semaglutide or tirzepatide, regain averages about 0.8\u00a0kg a month. That is too slow to see day to day, so watch the trend.',
    textInPounds:
      'After semaglutide or tirzepatide, regain averages about 1.8\u00a0lb a month. That is too slow to see day to day, so watch the trend.',
    sourceIds: ['west2026'],
  },
  {
    id: 'eveningHunger',
    topic: 'appetite',
    text: 'In a small study, the body clock put hunger highest near 8 pm. A planned evening snack works with that.',
    sourceIds: ['scheer2013'],
  },
  {
    id: 'eatWhenHungry',
    topic: 'appetite',
    text: 'Physical hunger needs food, not a distraction. A meal with some protein adds modestly to fullness.',
    sourceIds: ['leidy2015'],
  },
  {
    id: 'stepBack',
    topic: 'habits',
    text: 'Try naming it: “I’m having the thought that I want something sweet.” In one study, stepping back from a thought helped. Others are mixed.',
    sourceIds: ['jenkins2014'],
  },
  {
    id: 'puzzle',
    topic: 'habits',
    text: 'In a small study, three minutes of a visual puzzle weakened cravings. Keep one on your phone.',
    sourceIds: ['skorkaBrown2015'],
  },
  {
    id: 'stressWalk',
    topic: 'movement',
    text: 'When stress turns the noise up, walk briskly for 15 minutes. In a small study, it lowered urges to snack.',
    sourceIds: ['ledochowski2015'],
  },
  {
    id: 'sleepAndRegain',
    topic: 'sleep',
    text: 'In one study, people who slept under six hours regained more over a year. It is a link, not proof, and a reason to guard your nights.',
    sourceIds: ['bogh2023'],
  },
  {
    id: 'tellPrescriber',
    topic: 'medication',
    text: 'In one trial, most gains in heart and metabolic health drifted back along with weight. Ask your prescriber whether you need a recheck.',
    sourceIds: ['wilding2022'],
  },
];
