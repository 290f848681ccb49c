export type Exercise = {
  name: string;
  /** The one instruction that the player shows while the timer runs. */
  cue: string;
  steps: readonly string[];
  easierVariant: string;
  /** What the exercise needs besides room to stand. */
  requirement?: 'chair' | 'wall' | 'floor';
};

export const EXERCISES = {
  seatedMarch: {
    name: 'Seated march',
    requirement: 'chair',
    cue: 'Sit tall and lift one knee at a time.',
    steps: [
      'Sit near the front of a sturdy chair and hold its sides.',
      'Lift one knee as far as is comfortable, without leaning back.',
      'Lower the foot gently and change legs.',
    ],
    easierVariant: 'Lift only your heels, one at a time.',
  },
  seatedLegExtension: {
    name: 'Seated leg extension',
    requirement: 'chair',
    cue: 'Straighten one leg, pause, then change.',
    steps: [
      'Sit tall with your feet flat and hold the sides of the chair.',
      'Straighten one leg in front of you, toes up, without locking the knee.',
      'Pause, lower it slowly and change legs.',
    ],
    easierVariant: 'Slide your heel forward along the floor.',
  },
  seatedPress: {
    name: 'Seated overhead press',
    requirement: 'chair',
    cue: 'Press up as you breathe out.',
    steps: [
      'Sit tall with your hands beside your shoulders.',
      'Press both hands overhead, keeping your ribs down.',
      'Draw your elbows back down and squeeze your shoulder blades.',
    ],
    easierVariant: 'Use one arm at a time and stop at eye level.',
  },
  sitToStand: {
    name: 'Sit to stand',
    requirement: 'chair',
    cue: 'Lean forward, stand tall, sit down slowly.',
    steps: [
      'Set a sturdy chair against a wall and sit near its front, feet hip-width apart.',
      'Lean forward and press through your feet to stand.',
      'Send your hips back and sit down slowly.',
    ],
    easierVariant: 'Push off your thighs or the seat with your hands.',
  },
  heelRaise: {
    name: 'Heel raise',
    requirement: 'chair',
    cue: 'Rise onto the balls of your feet, lower slowly.',
    steps: [
      'Stand behind a sturdy chair and rest your hands on its back.',
      'Lift both heels as high as is comfortable.',
      'Pause, then lower them slowly.',
    ],
    easierVariant: 'Do it seated.',
  },
  sideLegLift: {
    name: 'Side leg lift',
    requirement: 'chair',
    cue: 'Stay upright, toes pointing forward.',
    steps: [
      'Stand behind a sturdy chair and hold its back.',
      'Lift one leg out to the side without leaning away.',
      'Lower it slowly and change legs.',
    ],
    easierVariant: 'Tap your foot out to the side.',
  },
  backLegLift: {
    name: 'Back leg lift',
    requirement: 'chair',
    cue: 'Lift from the hip without arching your back.',
    steps: [
      'Stand behind a sturdy chair and hold its back.',
      'Lift one straight leg a little way behind you.',
      'Lower it slowly and change legs.',
    ],
    easierVariant: 'Tap your toes on the floor behind you.',
  },
  wallPushUp: {
    name: 'Wall push-up',
    requirement: 'wall',
    cue: 'Keep one line from head to heels.',
    steps: [
      'Stand a long step from a wall and put your hands on it at chest height.',
      'Bend your elbows to bring your chest toward the wall.',
      'Breathe out and press back.',
    ],
    easierVariant: 'Stand closer to the wall.',
  },
  march: {
    name: 'March in place',
    cue: 'Lift your knees and swing your arms.',
    steps: [
      'Stand tall with your feet hip-width apart.',
      'Lift one knee and swing the opposite arm.',
      'Keep changing sides at a pace that lets you talk.',
    ],
    easierVariant: 'Keep your knees low, with one hand on a chair.',
  },
  stepJack: {
    name: 'Step jack',
    cue: 'Step out and reach up. No jumping.',
    steps: [
      'Stand with your feet together and your arms by your sides.',
      'Tap one foot out to the side as you sweep both arms up.',
      'Return to the middle and change sides.',
    ],
    easierVariant: 'Raise your arms only to shoulder height.',
  },
  punch: {
    name: 'Standing punch',
    cue: 'Turn your shoulders and keep your elbows soft.',
    steps: [
      'Stand with your feet wide, knees soft and fists near your chin.',
      'Punch forward at shoulder height without locking the elbow.',
      'Draw the fist back and change arms.',
    ],
    easierVariant: 'Slow down, or do it seated.',
  },
  squat: {
    name: 'Squat',
    cue: 'Hips back, chest up, heels down.',
    steps: [
      'Stand with your feet shoulder-width apart.',
      'Send your hips back and bend your knees, keeping them in line with your toes.',
      'Go as low as is comfortable, then press through your feet to stand.',
    ],
    easierVariant: 'Go halfway down, with a chair behind you.',
  },
  hipHinge: {
    name: 'Hip hinge',
    cue: 'Push your hips back and keep your back long.',
    steps: [
      'Stand with your feet hip-width apart and your knees soft.',
      'Push your hips back and let your hands travel toward your knees, back long.',
      'Squeeze your buttocks to stand tall again.',
    ],
    easierVariant: 'Rest your hands on your thighs and tip half as far.',
  },
  reverseLunge: {
    name: 'Reverse lunge',
    cue: 'Step back and lower, front heel down.',
    steps: [
      'Stand tall and take a long step back.',
      'Bend both knees, keeping the front one over your foot.',
      'Press through the front foot to return, then change legs.',
    ],
    easierVariant: 'Hold a chair and bend your knees only a little.',
  },
  armSweep: {
    name: 'Arm sweep',
    cue: 'Breathe in on the way up, out on the way down.',
    steps: [
      'Stand tall with your arms by your sides.',
      'Breathe in and sweep your arms out and up.',
      'Breathe out and lower them slowly.',
    ],
    easierVariant: 'Do it seated and stop at shoulder height.',
  },
  sideBend: {
    name: 'Side reach',
    cue: 'Reach up and over, then change sides.',
    steps: [
      'Stand with your feet a little wider than your hips.',
      'Reach one arm overhead and lean gently to the other side.',
      'Come back to the middle and change sides.',
    ],
    easierVariant: 'Keep both arms down and slide one hand along your thigh.',
  },
  gluteBridge: {
    name: 'Bridge',
    requirement: 'floor',
    cue: 'Press through your heels and lift your hips.',
    steps: [
      'Lie on your back with your knees bent and your feet flat.',
      'Lift your hips until they line up with your knees and shoulders.',
      'Pause, then lower slowly. Keep your neck relaxed.',
    ],
    easierVariant: 'Lift your hips only a little.',
  },
  deadBug: {
    name: 'Dead bug',
    requirement: 'floor',
    cue: 'Keep your lower back close to the floor.',
    steps: [
      'Lie on your back with your arms up and your knees above your hips.',
      'Slowly reach one arm and the opposite leg away from each other.',
      'Return before your back arches, then change sides.',
    ],
    easierVariant: 'Keep your knees bent and tap one heel down at a time.',
  },
  birdDog: {
    name: 'Bird dog',
    requirement: 'floor',
    cue: 'Reach long and keep your hips level.',
    steps: [
      'Kneel with your hands under your shoulders and your knees under your hips.',
      'Reach one arm forward and the opposite leg back, looking at the floor.',
      'Pause, return and change sides.',
    ],
    easierVariant: 'Keep both hands down and move only your legs.',
  },
  kneePushUp: {
    name: 'Knee push-up',
    requirement: 'floor',
    cue: 'Keep one line from head to knees.',
    steps: [
      'Kneel and walk your hands forward until they are under your shoulders.',
      'Bend your elbows back to lower your chest.',
      'Breathe out and press up, without letting your hips sag.',
    ],
    easierVariant: 'Do it standing, with your hands on a wall.',
  },
  plank: {
    name: 'Forearm plank',
    requirement: 'floor',
    cue: 'Hold, and keep breathing. Rest when you need to.',
    steps: [
      'Rest on your forearms and knees, elbows under your shoulders.',
      'Lift your knees so that your body makes one line.',
      'Hold and keep breathing. Lower your knees when your hips start to sag.',
    ],
    easierVariant: 'Keep your knees on the floor.',
  },
  catCow: {
    name: 'Cat and cow',
    requirement: 'floor',
    cue: 'Round and lengthen your back with your breath.',
    steps: [
      'Kneel with your hands under your shoulders and your knees under your hips.',
      'Breathe out and round your back toward the ceiling.',
      'Breathe in and let it dip gently as you lift your chest.',
    ],
    easierVariant: 'Do it seated, with your hands on your knees.',
  },
} satisfies Record<string, Exercise>;

export type ExerciseId = keyof typeof EXERCISES;

export function isExerciseId(text: string | undefined): text is ExerciseId {
  return Object.keys(EXERCISES).some((exerciseId) => exerciseId === text);
}
