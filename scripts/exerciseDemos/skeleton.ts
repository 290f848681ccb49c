import { type Arm, getAnkleOffset, type Leg, type Pose } from './pose';
import {
  getDistance,
  getDotProduct,
  normalize,
  rotate,
  type Rotation,
  subtract,
  translate,
  type Vector,
} from './vector';

const SPINE_LENGTH = 47;
const SPINE_SEGMENT_COUNT = 16;
const SHOULDER_HALF_WIDTH = 16;
const HIP_HALF_WIDTH = 8.5;
const ARM_LENGTHS = [29, 25] as const;
const LEG_LENGTHS = [42, 41] as const;
/** A target at most this far out of reach is clamped; a farther one is an error in the pose. */
const REACH_TOLERANCE = 1;

/** 1 is the figure's right and -1 its left. */
export type Side = 1 | -1;
export type Bone = { position: Vector; rotation: Rotation };
export type ArmJoints = { shoulder: Vector; elbow: Vector; wrist: Vector; handDirection: Vector };
export type LegJoints = { hip: Vector; knee: Vector; ankle: Vector; pitch: number; side: Side };

export type Skeleton = {
  /** From the pelvis to the point between the shoulders. */
  spine: Bone[];
  chest: Bone;
  head: Bone;
  leftArm: ArmJoints;
  rightArm: ArmJoints;
  leftLeg: LegJoints;
  rightLeg: LegJoints;
};

/** Converts between outward z and world z. */
export function applySide([x, y, z]: Vector, side: Side): Vector {
  return [x, y, z * side];
}

/** Returns the world position of `offset`, given in the axes of `bone`. */
export function getBonePoint(bone: Bone, offset: Vector): Vector {
  return translate(bone.position, rotate(offset, bone.rotation));
}

function buildSpine(pose: Pose): { spine: Bone[]; chest: Bone } {
  const getRotation = (fraction: number): Rotation => ({
    pitch: pose.lean + pose.curl * (fraction - 0.5),
    roll: pose.sideBend * fraction,
    yaw: pose.twist * fraction,
  });
  let bone: Bone = { position: pose.pelvis, rotation: getRotation(0) };
  const spine = [bone];
  for (let index = 1; index <= SPINE_SEGMENT_COUNT; index += 1) {
    const rotation = getRotation((index - 0.5) / SPINE_SEGMENT_COUNT);
    const segment = rotate([0, SPINE_LENGTH / SPINE_SEGMENT_COUNT, 0], rotation);
    bone = { position: translate(bone.position, segment), rotation };
    spine.push(bone);
  }
  return { spine, chest: bone };
}

export function getShoulder(pose: Pose, side: Side): Vector {
  return getBonePoint(buildSpine(pose).chest, [0, 0, SHOULDER_HALF_WIDTH * side]);
}

export function getHip(pose: Pose, side: Side): Vector {
  return translate(pose.pelvis, [0, 0, HIP_HALF_WIDTH * side]);
}

/** Two-bone inverse kinematics. Returns the middle joint and the end, keeping both `lengths`. */
function solveLimb(
  root: Vector,
  target: Vector,
  bendDirection: Vector,
  [upperLength, lowerLength]: readonly [number, number],
): [Vector, Vector] {
  const excess = getDistance(root, target) - upperLength - lowerLength;
  if (excess > REACH_TOLERANCE) {
    throw new RangeError(`Limb target [${target}] is ${excess.toFixed(1)} cm out of reach`);
  }
  const distance = upperLength + lowerLength + Math.min(0, excess);
  const axis = normalize(subtract(target, root));
  const axialOffset = (upperLength ** 2 - lowerLength ** 2 + distance ** 2) / (2 * distance);
  const normal = normalize(translate(bendDirection, axis, -getDotProduct(bendDirection, axis)));
  const normalOffset = Math.sqrt(Math.max(0, upperLength ** 2 - axialOffset ** 2));
  return [
    translate(translate(root, axis, axialOffset), normal, normalOffset),
    translate(root, axis, distance),
  ];
}

function solveArm(pose: Pose, arm: Arm, side: Side): ArmJoints {
  const shoulder = getShoulder(pose, side);
  const target = translate(arm.isPlanted ? [0, 0, 0] : shoulder, applySide(arm.wrist, side));
  const bendDirection = applySide(arm.elbowDirection, side);
  const [elbow, wrist] = solveLimb(shoulder, target, bendDirection, ARM_LENGTHS);
  const handDirection = arm.handDirection
    ? applySide(arm.handDirection, side)
    : subtract(wrist, elbow);
  return { shoulder, elbow, wrist, handDirection: normalize(handDirection) };
}

function solveLeg(pose: Pose, leg: Leg, side: Side): LegJoints {
  const hip = getHip(pose, side);
  const target = applySide(translate(leg.toe, getAnkleOffset(leg.pitch)), side);
  const [knee, ankle] = solveLimb(hip, target, applySide(leg.kneeDirection, side), LEG_LENGTHS);
  return { hip, knee, ankle, pitch: leg.pitch, side };
}

export function solveSkeleton(pose: Pose): Skeleton {
  const { spine, chest } = buildSpine(pose);
  const rotation = {
    pitch: (chest.rotation.pitch ?? 0) + pose.nod,
    roll: chest.rotation.roll,
    yaw: pose.twist / 3,
  };
  const neck = { position: getBonePoint(chest, [0, 5, 0]), rotation };
  return {
    spine,
    chest,
    head: { position: getBonePoint(neck, [1.5, 16.5, 0]), rotation },
    leftArm: solveArm(pose, pose.leftArm, -1),
    rightArm: solveArm(pose, pose.rightArm, 1),
    leftLeg: solveLeg(pose, pose.leftLeg, -1),
    rightLeg: solveLeg(pose, pose.rightLeg, 1),
  };
}
