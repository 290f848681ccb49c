import { rotate, subtract, translate, type Vector } from './vector';

/** In an arm or a leg, z points outward, so one definition serves both sides. */
export type Arm = {
  /** A world position when `isPlanted`, otherwise an offset from the shoulder. */
  wrist: Vector;
  isPlanted: boolean;
  elbowDirection: Vector;
  /** Defaults to the direction of the forearm. */
  handDirection?: Vector;
};

export type Leg = {
  /** The world position of the ball of the foot, about which the foot pivots. */
  toe: Vector;
  /** Degrees; positive lifts the heel. */
  pitch: number;
  kneeDirection: Vector;
};

/** Angles are in degrees, with the signs of `Rotation`. */
export type Pose = {
  pelvis: Vector;
  lean: number;
  /** The bend along the spine; positive rounds the back. */
  curl: number;
  sideBend: number;
  twist: number;
  nod: number;
  leftArm: Arm;
  rightArm: Arm;
  leftLeg: Leg;
  rightLeg: Leg;
};

export type Keyframe = {
  pose: Pose;
  /** The time taken to reach `pose` from the previous keyframe. */
  moveSeconds: number;
  holdSeconds?: number;
  /** When set, a foot that moves is lifted this far instead of swinging from the hip. */
  stepHeight?: number;
};

/** `x` is the position of a chair's back or a wall's face, or the centre of a mat. */
export type Prop = { kind: 'chair' | 'wall' | 'mat'; x: number };

/** One loop. It starts at the last keyframe; the poster shows the first. */
export type Motion = {
  /** 0 looks at the figure's right side, 90 at its front. */
  cameraYaw: number;
  prop?: Prop;
  /** The point around which the pelvis swings when the body moves as one plank. */
  pelvisPivot?: Vector;
  hasFists?: boolean;
  keyframes: readonly Keyframe[];
};

export const TOE_RADIUS = 3;

export function getAnkleOffset(pitch: number): Vector {
  return rotate([-14, 5, -2], { pitch });
}

/** A foot on the floor. When it is flat, its ankle is at `x` and `z`. */
export function plantFoot(x: number, z: number, pitch = 0): Leg {
  const toe = subtract([x, 0, z], getAnkleOffset(0));
  return { toe: [toe[0], TOE_RADIUS, toe[2]], pitch, kneeDirection: [1, 0.3, 0.12] };
}

export function placeAnkle(ankle: Vector, pitch: number, kneeDirection: Vector = [1, 0.6, 0]): Leg {
  return { toe: subtract(ankle, getAnkleOffset(pitch)), pitch, kneeDirection };
}

export function plantHand(wrist: Vector, elbowDirection: Vector, handDirection: Vector): Arm {
  return { wrist, isPlanted: true, elbowDirection, handDirection };
}

export function reachArm(wrist: Vector, elbowDirection: Vector = [-1, -0.3, 0.2]): Arm {
  return { wrist, isPlanted: false, elbowDirection };
}

export function setBothArms(arm: Arm): Pick<Pose, 'leftArm' | 'rightArm'> {
  return { leftArm: arm, rightArm: arm };
}

export function setBothLegs(leg: Leg): Pick<Pose, 'leftLeg' | 'rightLeg'> {
  return { leftLeg: leg, rightLeg: leg };
}

/** A straight body that leans by `lean` around `pivot`, with its pelvis `distance` from it. */
export function leanFrom(pivot: Vector, distance: number, lean: number) {
  return { lean, pelvis: translate(pivot, rotate([0, 1, 0], { pitch: lean }), distance) };
}

function mirrorPose(pose: Pose): Pose {
  const [x, y, z] = pose.pelvis;
  return {
    ...pose,
    pelvis: [x, y, -z],
    sideBend: -pose.sideBend,
    twist: -pose.twist,
    leftArm: pose.rightArm,
    rightArm: pose.leftArm,
    leftLeg: pose.rightLeg,
    rightLeg: pose.leftLeg,
  };
}

/** Returns `keyframes` followed by their mirror image. */
export function alternateSides(...keyframes: Keyframe[]): Keyframe[] {
  const mirrored = keyframes.map((keyframe) => ({ ...keyframe, pose: mirrorPose(keyframe.pose) }));
  return [...keyframes, ...mirrored];
}

export const STANDING: Pose = {
  pelvis: [0, 90.8, 0],
  lean: 0,
  curl: 0,
  sideBend: 0,
  twist: 0,
  nod: 0,
  ...setBothArms(reachArm([3, -53, 7])),
  ...setBothLegs(plantFoot(0, 10)),
};
