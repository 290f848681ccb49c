import {
  alternateSides,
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

const SEAT = { kind: 'chair', x: -64 } as const;
const SUPPORT = { kind: 'chair', x: 38 } as const;

const SEATED: Pose = {
  ...STANDING,
  pelvis: [-38, 55, 0],
  ...setBothArms(plantHand([-41, 52, 23], [-1, 0, 0.3], [0.2, -1, 0])),
  ...setBothLegs(plantFoot(0, 11)),
};
const SEATED_ARMS_FORWARD: Pose = { ...SEATED, ...setBothArms(reachArm([44, -29, 0], [0, -1, 0])) };
const SEATED_LEANING: Pose = {
  ...SEATED,
  lean: 38,
  nod: -18,
  ...setBothArms(reachArm([52, -12, 0], [0, -1, 0])),
};

const SUPPORTED: Pose = {
  ...STANDING,
  ...setBothArms(plantHand([28, 100, 14], [-1, -0.6, 0.4], [1, -0.2, 0])),
};

export const CHAIR_MOTIONS = {
  seatedMarch: {
    cameraYaw: 18,
    prop: SEAT,
    keyframes: alternateSides(
      { pose: { ...SEATED, rightLeg: placeAnkle([2, 29, 11], 16) }, moveSeconds: 0.6 },
      { pose: SEATED, moveSeconds: 0.6 },
    ),
  },
  seatedLegExtension: {
    cameraYaw: 18,
    prop: SEAT,
    keyframes: alternateSides(
      {
        pose: { ...SEATED, rightLeg: placeAnkle([44, 47, 11], -85, [0, 1, 0]) },
        moveSeconds: 1.1,
        holdSeconds: 0.5,
      },
      { pose: SEATED, moveSeconds: 1.2 },
    ),
  },
  seatedPress: {
    cameraYaw: 62,
    prop: SEAT,
    hasFists: true,
    keyframes: [
      {
        pose: { ...SEATED, ...setBothArms(reachArm([4, 52, 10], [0, -0.3, 1])) },
        moveSeconds: 1.2,
        holdSeconds: 0.2,
      },
      {
        pose: { ...SEATED, ...setBothArms(reachArm([5, 8, 23], [0, -1, 0.4])) },
        moveSeconds: 1.3,
        holdSeconds: 0.2,
      },
    ],
  },
  sitToStand: {
    cameraYaw: 14,
    prop: SEAT,
    keyframes: [
      { pose: SEATED_LEANING, moveSeconds: 0.7 },
      {
        pose: { ...STANDING, ...setBothLegs(SEATED.leftLeg) },
        moveSeconds: 1.2,
        holdSeconds: 0.4,
      },
      { pose: SEATED_LEANING, moveSeconds: 1.5 },
      { pose: SEATED_ARMS_FORWARD, moveSeconds: 0.7, holdSeconds: 0.3 },
    ],
  },
  heelRaise: {
    cameraYaw: 14,
    prop: SUPPORT,
    keyframes: [
      {
        pose: { ...SUPPORTED, pelvis: [7, 98.4, 0], ...setBothLegs(plantFoot(0, 10, 38)) },
        moveSeconds: 0.9,
        holdSeconds: 0.5,
      },
      { pose: SUPPORTED, moveSeconds: 1.2, holdSeconds: 0.3 },
    ],
  },
  sideLegLift: {
    cameraYaw: 82,
    prop: SUPPORT,
    keyframes: alternateSides(
      {
        pose: { ...SUPPORTED, pelvis: [0, 90.8, -4], rightLeg: placeAnkle([0, 20.5, 48], 8) },
        moveSeconds: 1,
        holdSeconds: 0.3,
      },
      { pose: SUPPORTED, moveSeconds: 1.1, holdSeconds: 0.1 },
    ),
  },
  backLegLift: {
    cameraYaw: 14,
    prop: SUPPORT,
    keyframes: alternateSides(
      {
        pose: { ...SUPPORTED, lean: 9, nod: -6, rightLeg: placeAnkle([-43, 20.2, 10], 32) },
        moveSeconds: 1,
        holdSeconds: 0.3,
      },
      { pose: SUPPORTED, moveSeconds: 1.1, holdSeconds: 0.1 },
    ),
  },
} satisfies Record<string, Motion>;
