import type { Tip } from './tip';

export const TAPERING_TIPS: readonly Tip[] = [
  {
    id: 'agreePlan',
    topic: 'medication',
    text: 'Research has not settled the best way to come off. Agree a plan with your prescriber, including when to check back.',
    sourceIds: ['gudbergsen2024', 'surmountMaintain2026'],
  },
  {
    id: 'logBaseline',
    topic: 'appetite',
    text: 'Log food noise now, so you have something to compare with later.',
    sourceIds: ['dhurandhar2025'],
  },
  {
    id: 'hardestHour',
    topic: 'habits',
    text: 'Write one if-then plan for your hardest time of day.',
    sourceIds: ['scheer2013', 'adriaanse2011'],
  },
  {
    id: 'appetiteReturns',
    topic: 'appetite',
    text: 'Appetite tends to rise after weight loss. If you notice more of it as you taper, that is your body, not a lapse.',
    sourceIds: ['polidori2016'],
  },
  {
    id: 'keepMoving',
    topic: 'movement',
    text: 'Keep your activity going through the taper. In one trial, people who exercised during treatment were lighter a year after it ended.',
    sourceIds: ['jensen2024'],
  },
  {
    id: 'agreeThreshold',
    topic: 'medication',
    text: 'Decide with your prescriber what change in weight should prompt a call. It is easier to agree on now than later.',
    sourceIds: ['wing2006'],
  },
  {
    id: 'proteinAsHungerReturns',
    topic: 'appetite',
    text: 'As meals get bigger, keep a protein food in each. It adds modestly to fullness. If you have kidney disease, ask your clinician first.',
    sourceIds: ['leidy2015'],
  },
  {
    id: 'peopleDifferTaper',
    topic: 'weight',
    text: 'People respond very differently to coming off. Your own trend will tell you more than anyone’s average.',
    sourceIds: ['horn2025'],
  },
  {
    id: 'moveSnacks',
    topic: 'habits',
    text: 'Rearrange the kitchen before cravings get louder. In one of two lab trials, fewer people took a snack when it was further away.',
    sourceIds: ['hunter2018'],
  },
  {
    id: 'rehearseWalk',
    topic: 'movement',
    text: 'Try a counter-move while things are calm. In a small study, a brisk 15-minute walk lowered urges to snack.',
    sourceIds: ['ledochowski2015'],
  },
  {
    id: 'weighWithPlan',
    topic: 'weight',
    text: 'Weighing helps most when it comes with a plan. Choose now what you’ll do if you reach yellow.',
    sourceIds: ['madigan2015', 'wing2006'],
  },
  {
    id: 'protectSleep',
    topic: 'sleep',
    text: 'Give sleep some room while your appetite adjusts. In short studies, people ate more after a short night.',
    sourceIds: ['alKhatib2017'],
  },
];
