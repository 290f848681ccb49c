import type { Tip } from './tip';

export const STARTING_TIPS: readonly Tip[] = [
  {
    id: 'buildMovement',
    topic: 'movement',
    text: 'Build movement in now. In one trial, people who exercised during treatment were lighter a year after it ended.',
    sourceIds: ['jensen2024'],
  },
  {
    id: 'leanTissue',
    topic: 'movement',
    text: 'Some of any weight lost is lean tissue. Strength work twice a week helps you keep it.',
    sourceIds: ['look2025', 'sardeli2018', 'cdcActivity'],
  },
  {
    id: 'proteinSmallMeals',
    topic: 'appetite',
    text: 'Include a protein food at each meal, even a small one. If you have kidney disease, ask your clinician first.',
    sourceIds: ['leidy2015', 'mozaffarian2025'],
  },
  {
    id: 'startSmall',
    topic: 'movement',
    text: 'Some activity is better than none. A ten-minute walk is a fine place to start.',
    sourceIds: ['bull2020'],
  },
  {
    id: 'habitsTakeTime',
    topic: 'habits',
    text: 'In one study, new habits took anywhere from 18 to 254 days to feel automatic. Starting one now gives it time.',
    sourceIds: ['lally2010'],
  },
  {
    id: 'nameFoodNoise',
    topic: 'appetite',
    text: 'Food noise means persistent thoughts about food that you don’t want. Log it on quiet days too, so you know your baseline.',
    sourceIds: ['dhurandhar2025'],
  },
  {
    id: 'askLongTerm',
    topic: 'medication',
    text: 'Weight often returns after treatment ends, so ask your prescriber early what the long-term plan looks like.',
    sourceIds: ['west2026'],
  },
  {
    id: 'weeklyIsEnough',
    topic: 'weight',
    text: 'You don’t have to weigh every day. In trials, weekly weighing did about as well as daily.',
    sourceIds: ['madigan2015'],
  },
  {
    id: 'overnightWhileLosing',
    topic: 'weight',
    text: 'The scale can jump a kilo overnight even while you’re losing. Read the line, not the dot.',
    textInPounds:
      'The scale can jump two pounds overnight even while you’re losing. Read the line, not the dot.',
    sourceIds: ['nhsGrampian2020'],
  },
  {
    id: 'planToAdd',
    topic: 'habits',
    text: 'Plan something to add, like fruit with breakfast. If-then plans work better for adding foods than for cutting them.',
    sourceIds: ['adriaanse2011'],
  },
  {
    id: 'proteinWithStrength',
    topic: 'movement',
    text: 'Protein and strength work go together. A joint advisory on GLP-1 treatment recommends both. If you have kidney disease, ask your clinician first.',
    sourceIds: ['mozaffarian2025'],
  },
  {
    id: 'scaleEstimates',
    topic: 'weight',
    text: 'In a test of three smart scales, weight was accurate and body fat was not. Treat fat and muscle readings as estimates.',
    sourceIds: ['frijaMasson2021'],
  },
];
