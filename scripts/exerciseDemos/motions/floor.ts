import {
  alternateSides,
  leanFrom,
  type Motion,
  placeAnkle,
  plantFoot,
  plantHand,
  type Pose,
  reachArm,
  setBothArms,
  setBothLegs,
  STANDING,
} from '../pose';
import type { Vector } from '../vector';

const KNEES: Vector = [0, 6, 0];
const SUPINE_SHOULDERS: Vector = [-47, 10, 0];

const SUPINE: Pose = {
  ...STANDING,
  ...leanFrom(SUPINE_SHOULDERS, -47, -91),
  nod: 4,
  ...setBothArms(plantHand([5, 3.5, 24], [0, -0.3, 1], [1, 0, 0])),
  ...setBothLegs({ ...plantFoot(40, 11), kneeDirection: [0.3, 1, 0] }),
};
const TABLETOP: Pose = {
  ...SUPINE,
  ...setBothArms(reachArm([0, 53.5, 0], [0.5, 0, 1])),
  ...setBothLegs(placeAnkle([42, 54, 10], -62, [-1, 1, 0])),
};

const ALL_FOURS: Pose = {
  ...STANDING,
  pelvis: [0, 48, 0],
  lean: 79,
  nod: 4,
  ...setBothArms(plantHand([47, 3.5, 17], [-1, 0, 0.2], [1, 0, 0])),
  ...setBothLegs(placeAnkle([-41, 6.5, 9], 150, [0.6, -1, 0])),
};
const PUSH_UP: Pose = {
  ...ALL_FOURS,
  ...setBothArms(plantHand([76, 3.5, 21], [-1, 0.3, 0.5], [1, 0, 0])),
};
const PLANK: Pose = {
  ...STANDING,
  pelvis: [84.7, 29, 0],
  lean: 84.5,
  ...setBothArms(plantHand([155, 4, 12], [-1, -1, 0], [1, 0, -0.2])),
  ...setBothLegs({ ...plantFoot(-14, 9, 80), kneeDirection: [0, -1, 0] }),
};

export const FLOOR_MOTIONS = {
  gluteBridge: {
    cameraYaw: 10,
    prop: { kind: 'mat', x: -12 },
    pelvisPivot: SUPINE_SHOULDERS,
    keyframes: [
      {
        pose: { ...SUPINE, ...leanFrom(SUPINE_SHOULDERS, -47, -116), nod: 33 },
        moveSeconds: 1.2,
        holdSeconds: 0.7,
      },
      { pose: SUPINE, moveSeconds: 1.4, holdSeconds: 0.4 },
    ],
  },
  deadBug: {
    cameraYaw: 10,
    prop: { kind: 'mat', x: -8 },
    keyframes: alternateSides(
      {
        pose: {
          ...TABLETOP,
          rightLeg: placeAnkle([81, 27, 10], -62, [0, 1, 0]),
          leftArm: reachArm([-51, 16, 0], [0, 0.5, 1]),
        },
        moveSeconds: 1.4,
        holdSeconds: 0.3,
      },
      { pose: TABLETOP, moveSeconds: 1.2, holdSeconds: 0.1 },
    ),
  },
  birdDog: {
    cameraYaw: 10,
    prop: { kind: 'mat', x: 8 },
    keyframes: alternateSides(
      {
        pose: {
          ...ALL_FOURS,
          rightLeg: placeAnkle([-82.8, 48, 9], 125, [0, -1, 0]),
          leftArm: reachArm([53.6, 4, 0], [0, -1, 0.2]),
        },
        moveSeconds: 1.3,
        holdSeconds: 0.7,
      },
      { pose: ALL_FOURS, moveSeconds: 1.2, holdSeconds: 0.2 },
    ),
  },
  kneePushUp: {
    cameraYaw: 10,
    prop: { kind: 'mat', x: 28 },
    pelvisPivot: KNEES,
    keyframes: [
      { pose: { ...PUSH_UP, ...leanFrom(KNEES, 42, 55.5) }, moveSeconds: 1.1, holdSeconds: 0.4 },
      { pose: { ...PUSH_UP, ...leanFrom(KNEES, 42, 76) }, moveSeconds: 1.4, holdSeconds: 0.1 },
    ],
  },
  plank: {
    cameraYaw: 10,
    prop: { kind: 'mat', x: 80 },
    keyframes: [
      { pose: PLANK, moveSeconds: 1, holdSeconds: 4.5 },
      { pose: { ...PLANK, pelvis: [80, 23, 0], lean: 78 }, moveSeconds: 1, holdSeconds: 0.6 },
    ],
  },
  catCow: {
    cameraYaw: 10,
    prop: { kind: 'mat', x: 12 },
    keyframes: [
      { pose: { ...ALL_FOURS, curl: 68, nod: 18 }, moveSeconds: 1.9, holdSeconds: 0.5 },
      { pose: { ...ALL_FOURS, curl: -40, nod: -10 }, moveSeconds: 1.9, holdSeconds: 0.5 },
    ],
  },
} satisfies Record<string, Motion>;
