import type { Tip } from './tip';

export const MAINTAINING_TIPS: readonly Tip[] = [
  {
    id: 'overnight',
    topic: 'weight',
    text: 'Half a kilo to a kilo overnight is ordinary. Read the trend.',
    textInPounds: 'One to two pounds overnight is ordinary. Read the trend.',
    sourceIds: ['nhsGrampian2020'],
  },
  {
    id: 'weekends',
    topic: 'weight',
    text: 'Weight tends to rise at weekends and ease in the week. If you weigh weekly, keep to the same day.',
    sourceIds: ['turicchi2020'],
  },
  {
    id: 'activeMinutes',
    topic: 'movement',
    text: 'Aim for 150 active minutes a week. People who keep weight off often do more.',
    sourceIds: ['bull2020', 'donnelly2009'],
  },
  {
    id: 'holidays',
    topic: 'weight',
    text: 'Holidays tend to leave a little weight behind. In one trial, regular weighing and a simple plan kept people about half a kilo lighter.',
    textInPounds:
      'Holidays tend to leave a little weight behind. In one trial, regular weighing and a simple plan kept people about a pound lighter.',
    sourceIds: ['turicchi2020', 'mason2018'],
  },
  {
    id: 'yellowIsEarly',
    topic: 'weight',
    text: 'Yellow is a cue to look at what changed. In one trial, people taught to act on colour zones were less likely to regain 2.3\u00a0kg or more.',
    textInPounds:
      'Yellow is a cue to look at what changed. In one trial, people taught to act on colour zones were less likely to regain 5\u00a0lb or more.',
    sourceIds: ['wing2006'],
  },
  {
    id: 'strengthTwice',
    topic: 'movement',
    text: 'Guidelines pair active minutes with regular strength work. A short routine at home counts.',
    sourceIds: ['bull2020'],
  },
  {
    id: 'periods',
    topic: 'weight',
    text: 'If you have periods, expect about half a kilo of water around them, going by a small study.',
    textInPounds:
      'If you have periods, expect about a pound of water around them, going by a small study.',
    sourceIds: ['kanellakis2023'],
  },
  {
    id: 'withFriends',
    topic: 'habits',
    text: 'Most people eat more with friends. Go, enjoy it, and pick what you’d like before you arrive.',
    sourceIds: ['ruddock2019'],
  },
  {
    id: 'screenOff',
    topic: 'appetite',
    text: 'People who eat while distracted tend to eat more later, too. Try one meal today with the screen off.',
    sourceIds: ['robinson2013'],
  },
  {
    id: 'boredom',
    topic: 'appetite',
    text: 'Boredom can feel like wanting a snack. Next time, try logging which kind of hunger it is.',
    sourceIds: ['moynihan2015'],
  },
  {
    id: 'refreshPlan',
    topic: 'habits',
    text: 'Routines drift. Pick one meal this week and plan when, where and what. In a small study, a planning prompt helped.',
    sourceIds: ['luszczynska2007'],
  },
  {
    id: 'weighLess',
    topic: 'weight',
    text: 'If the scale sours your day, weigh less often or pause it. In a small study of young women, daily weighing added stress.',
    sourceIds: ['pacanowski2023'],
  },
  {
    id: 'lowDoseReview',
    topic: 'medication',
    text: 'There is little research on low or occasional doses. Keep regular reviews with your prescriber, and bring your trend.',
    isTakingMedication: true,
    sourceIds: ['surmountMaintain2026'],
  },
  {
    id: 'checkUpOffMedication',
    topic: 'medication',
    text: 'In studies, regain after treatment came gradually, over many months. If your trend changes, your prescriber will want to know.',
    isTakingMedication: false,
    sourceIds: ['west2026'],
  },
];
