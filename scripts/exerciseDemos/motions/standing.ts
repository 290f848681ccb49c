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

const ANKLES: Vector = [0, 8, 0];
const ARM_OVERHEAD = reachArm([2, 51, 15], [-1, 0, 0.6]);
const HAND_ON_HIP = reachArm([7, -38, 3], [-0.8, 0, 1]);
const GUARD = reachArm([21, 3, -5], [0, -1, 0.2]);

const WIDE: Pose = { ...STANDING, pelvis: [0, 90.3, 0], ...setBothLegs(plantFoot(0, 18)) };
const BOXING: Pose = { ...WIDE, pelvis: [-3, 87, 0], lean: 5, ...setBothArms(GUARD) };
const MARCHING: Pose = { ...STANDING, ...setBothArms(reachArm([20, -33, 3])) };
const AT_WALL: Pose = {
  ...STANDING,
  ...setBothArms(plantHand([76, 119, 21], [-0.3, -1, 0.5], [0.1, 1, 0])),
};
const STEPPED_BACK: Pose = {
  ...STANDING,
  pelvis: [-27, 83, 0],
  lean: 6,
  ...setBothArms(HAND_ON_HIP),
  rightLeg: plantFoot(-86, 10, 48),
};

export const STANDING_MOTIONS = {
  wallPushUp: {
    cameraYaw: 0,
    prop: { kind: 'wall', x: 78 },
    pelvisPivot: ANKLES,
    keyframes: [
      { pose: { ...AT_WALL, ...leanFrom(ANKLES, 82.8, 22) }, moveSeconds: 1.4, holdSeconds: 0.2 },
      { pose: { ...AT_WALL, ...leanFrom(ANKLES, 82.8, 12) }, moveSeconds: 1.1, holdSeconds: 0.3 },
    ],
  },
  march: {
    cameraYaw: 18,
    hasFists: true,
    keyframes: alternateSides(
      {
        pose: {
          ...MARCHING,
          rightLeg: placeAnkle([28, 38, 10], 24),
          leftArm: reachArm([36, -10, -2], [0, -1, 0.1]),
          rightArm: reachArm([-8, -39, 4]),
        },
        moveSeconds: 0.45,
      },
      { pose: MARCHING, moveSeconds: 0.4 },
    ),
  },
  stepJack: {
    cameraYaw: 72,
    keyframes: alternateSides(
      {
        pose: {
          ...STANDING,
          pelvis: [-2, 86, -1],
          ...setBothArms(reachArm([2, 45, 28], [-1, 0, 0.4])),
          rightLeg: plantFoot(-4, 50, 26),
        },
        moveSeconds: 0.7,
        stepHeight: 5,
      },
      { pose: STANDING, moveSeconds: 0.7, stepHeight: 5 },
    ),
  },
  punch: {
    cameraYaw: 20,
    hasFists: true,
    keyframes: alternateSides(
      {
        pose: { ...BOXING, twist: 26, rightArm: reachArm([52, 2, -7], [0, -1, 0.5]) },
        moveSeconds: 0.4,
        holdSeconds: 0.1,
      },
      { pose: BOXING, moveSeconds: 0.45 },
    ),
  },
  squat: {
    cameraYaw: 22,
    keyframes: [
      {
        pose: {
          ...WIDE,
          pelvis: [-25, 56, 0],
          lean: 36,
          nod: -24,
          ...setBothArms(reachArm([53, -3, -2], [0, -1, 0.2])),
        },
        moveSeconds: 1.4,
        holdSeconds: 0.2,
      },
      { pose: WIDE, moveSeconds: 1.2, holdSeconds: 0.4 },
    ],
  },
  hipHinge: {
    cameraYaw: 12,
    keyframes: [
      {
        pose: {
          ...STANDING,
          pelvis: [-21, 85, 0],
          lean: 64,
          nod: -8,
          ...setBothArms(reachArm([-9, -52.6, 0])),
        },
        moveSeconds: 1.5,
        holdSeconds: 0.3,
      },
      { pose: STANDING, moveSeconds: 1.3, holdSeconds: 0.4 },
    ],
  },
  reverseLunge: {
    cameraYaw: 16,
    keyframes: alternateSides(
      {
        pose: {
          ...STEPPED_BACK,
          pelvis: [-36, 57, 0],
          rightLeg: { ...plantFoot(-86, 10, 72), kneeDirection: [1, -1, 0] },
        },
        moveSeconds: 0.9,
        holdSeconds: 0.2,
      },
      { pose: STEPPED_BACK, moveSeconds: 0.8 },
      {
        pose: { ...STANDING, ...setBothArms(HAND_ON_HIP) },
        moveSeconds: 0.8,
        holdSeconds: 0.3,
        stepHeight: 8,
      },
      {
        pose: { ...STEPPED_BACK, leftLeg: STEPPED_BACK.rightLeg, rightLeg: STANDING.rightLeg },
        moveSeconds: 0.8,
        stepHeight: 8,
      },
    ),
  },
  armSweep: {
    cameraYaw: 72,
    keyframes: [
      { pose: { ...STANDING, ...setBothArms(ARM_OVERHEAD) }, moveSeconds: 2, holdSeconds: 0.4 },
      { pose: STANDING, moveSeconds: 2.2, holdSeconds: 0.4 },
    ],
  },
  sideBend: {
    cameraYaw: 76,
    keyframes: alternateSides(
      {
        pose: {
          ...WIDE,
          pelvis: [0, 89.5, 4],
          sideBend: -30,
          rightArm: reachArm([2, 48, -18], [-0.3, 0.3, 1]),
        },
        moveSeconds: 0.9,
        holdSeconds: 0.7,
      },
      { pose: { ...WIDE, rightArm: ARM_OVERHEAD }, moveSeconds: 0.9 },
      { pose: { ...WIDE, leftArm: ARM_OVERHEAD }, moveSeconds: 1.3 },
    ),
  },
} satisfies Record<string, Motion>;
