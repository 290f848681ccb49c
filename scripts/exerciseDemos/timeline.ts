import {
  type Arm,
  getAnkleOffset,
  type Keyframe,
  type Leg,
  type Motion,
  placeAnkle,
  type Pose,
} from './pose';
import { applySide, getHip, getShoulder, type Side, solveSkeleton } from './skeleton';
import {
  getDistance,
  interpolateArc,
  interpolateLine,
  interpolateNumber,
  subtract,
  translate,
  type Vector,
} from './vector';

export const FRAMES_PER_SECOND = 30;

/** The state between two keyframes. `body` has the interpolated trunk. */
type Transition = { start: Pose; end: Keyframe; body: Pose; fraction: number };

function getWristOffset(pose: Pose, arm: Arm, side: Side): Vector {
  return arm.isPlanted ? subtract(arm.wrist, applySide(getShoulder(pose, side), side)) : arm.wrist;
}

function interpolateArm({ start, end, fraction }: Transition, side: Side): Arm {
  const key = side === 1 ? 'rightArm' : 'leftArm';
  const [startArm, endArm] = [start[key], end.pose[key]];
  const elbowDirection = interpolateLine(startArm.elbowDirection, endArm.elbowDirection, fraction);
  if (startArm.isPlanted && endArm.isPlanted) return { ...endArm, elbowDirection };
  const startOffset = getWristOffset(start, startArm, side);
  const endOffset = getWristOffset(end.pose, endArm, side);
  return {
    wrist: interpolateArc(startOffset, endOffset, fraction),
    isPlanted: false,
    elbowDirection,
    handDirection: endArm.handDirection ?? startArm.handDirection,
  };
}

function interpolateLeg({ start, end, body, fraction }: Transition, side: Side): Leg {
  const key = side === 1 ? 'rightLeg' : 'leftLeg';
  const [startLeg, endLeg] = [start[key], end.pose[key]];
  const pitch = interpolateNumber(startLeg.pitch, endLeg.pitch, fraction);
  const kneeDirection = interpolateLine(startLeg.kneeDirection, endLeg.kneeDirection, fraction);
  if (getDistance(startLeg.toe, endLeg.toe) === 0) return { toe: endLeg.toe, pitch, kneeDirection };

  if (end.stepHeight !== undefined) {
    const lift = end.stepHeight * Math.sin(Math.PI * fraction);
    const toe = translate(interpolateLine(startLeg.toe, endLeg.toe, fraction), [0, lift, 0]);
    return { toe, pitch, kneeDirection };
  }
  const getOutwardHip = (pose: Pose) => applySide(getHip(pose, side), side);
  const getOffset = (pose: Pose, leg: Leg) =>
    subtract(translate(leg.toe, getAnkleOffset(leg.pitch)), getOutwardHip(pose));
  const offset = interpolateArc(getOffset(start, startLeg), getOffset(end.pose, endLeg), fraction);
  return placeAnkle(translate(getOutwardHip(body), offset), pitch, kneeDirection);
}

function interpolatePelvis(start: Vector, end: Vector, fraction: number, pivot?: Vector): Vector {
  if (!pivot) return interpolateLine(start, end, fraction);
  return translate(pivot, interpolateArc(subtract(start, pivot), subtract(end, pivot), fraction));
}

function interpolatePose(motion: Motion, start: Pose, end: Keyframe, fraction: number): Pose {
  const body = {
    ...start,
    pelvis: interpolatePelvis(start.pelvis, end.pose.pelvis, fraction, motion.pelvisPivot),
  };
  for (const angle of ['lean', 'curl', 'sideBend', 'twist', 'nod'] as const) {
    body[angle] = interpolateNumber(start[angle], end.pose[angle], fraction);
  }
  const transition = { start, end, body, fraction };
  return {
    ...body,
    leftArm: interpolateArm(transition, -1),
    rightArm: interpolateArm(transition, 1),
    leftLeg: interpolateLeg(transition, -1),
    rightLeg: interpolateLeg(transition, 1),
  };
}

/** Returns the skeleton of every frame in one loop of `motion`, and that of its poster. */
export function sampleMotion(motion: Motion) {
  const [firstKeyframe] = motion.keyframes;
  if (!firstKeyframe) throw new RangeError('motion.keyframes is empty');
  const poses = motion.keyframes.flatMap((end, index) => {
    const start = (motion.keyframes.at(index - 1) ?? end).pose;
    const moveFrameCount = Math.round(end.moveSeconds * FRAMES_PER_SECOND);
    const holdFrameCount = Math.round((end.holdSeconds ?? 0) * FRAMES_PER_SECOND);
    return Array.from({ length: moveFrameCount + holdFrameCount }, (_, frameIndex) => {
      const progress = Math.min(1, (frameIndex + 1) / moveFrameCount);
      return interpolatePose(motion, start, end, (1 - Math.cos(Math.PI * progress)) / 2);
    });
  });
  return { frames: poses.map(solveSkeleton), poster: solveSkeleton(firstKeyframe.pose) };
}
