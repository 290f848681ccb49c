import type { Palette } from './palette';
import { getAnkleOffset, TOE_RADIUS } from './pose';
import {
  type Circle,
  drawBand,
  drawCapsule,
  drawCircle,
  evaluateProfile,
  type Projection,
  sampleLimb,
} from './shapes';
import {
  applySide,
  type ArmJoints,
  type Bone,
  getBonePoint,
  type LegJoints,
  type Skeleton,
} from './skeleton';
import { interpolateLine, rotate, subtract, translate, type Vector } from './vector';

/** Half the trunk's depth and width, from the pelvis to the shoulders. */
const TRUNK_DEPTH_PROFILE = [10, 12.4, 9, 14, 13.5, 7.6];
const TRUNK_WIDTH_PROFILE = [18.4, 17.5, 12, 15, 16, 15.5];
/** The spine bone at which the shirt starts. */
const HEM_INDEX = 2;

type FigureStyle = { project: Projection; palette: Palette; hasFists: boolean };
type Depth = 'near' | 'far';

function drawArm(arm: ArmJoints, depth: Depth, style: FigureStyle): string {
  const { project, palette, hasFists } = style;
  const { shoulder, elbow, wrist, handDirection } = arm;
  const { skin, sleeve } = palette[depth];
  const fingertips = translate(wrist, handDirection, hasFists ? 5 : 11);
  const handProfile = hasFists ? [2.5, 4, 3.9] : [2.4, 4, 2.6, 1.7];
  const cuff = interpolateLine(shoulder, elbow, 0.48);
  return [
    drawCapsule(sampleLimb(project, [shoulder, elbow], [5, 5.2, 3.7]), skin),
    drawCapsule(sampleLimb(project, [elbow, wrist], [3.7, 4.4, 2.7, 2.4]), skin),
    drawCapsule(sampleLimb(project, [wrist, fingertips], handProfile), skin),
    drawCircle({ ...project(shoulder), radius: 5.8 }, sleeve),
    drawBand(sampleLimb(project, [shoulder, cuff], [5.8, 5.8, 5.4]), sleeve),
  ].join('');
}

function drawLeg(leg: LegJoints, depth: Depth, { project, palette }: FigureStyle): string {
  const { hip, knee, ankle, pitch, side } = leg;
  const { skin, leggings, shoe } = palette[depth];
  const toe = subtract(ankle, applySide(getAnkleOffset(pitch), side));
  const heel = translate(ankle, rotate([-1.5, -4, 0], { pitch }));
  const instep = translate(ankle, rotate([1, -1.5, 0], { pitch }));
  const shin = sampleLimb(project, [knee, ankle], [5.6, 7.2, 3.6, 2.9]);
  return [
    drawCapsule(shin.slice(-4), skin),
    drawCapsule(sampleLimb(project, [hip, knee], [10, 9.4, 7, 5.6]), leggings),
    drawBand(shin.slice(0, -2), leggings),
    drawCapsule(sampleLimb(project, [heel, toe], [4, TOE_RADIUS]), shoe),
    drawCapsule(sampleLimb(project, [instep, toe], [4, TOE_RADIUS]), shoe),
  ].join('');
}

/** Returns the silhouette of the trunk, whose cross-section is an ellipse. */
function sampleTrunk(spine: readonly Bone[], project: Projection): Circle[] {
  return spine.map((bone, index) => {
    const fraction = index / (spine.length - 1);
    const centre = project(bone.position);
    const above = project(getBonePoint(bone, [0, 1, 0]));
    const angle = Math.atan2(above.y - centre.y, above.x - centre.x);
    const getExtent = (offset: Vector) => {
      const { x, y } = project(getBonePoint(bone, offset));
      return (y - centre.y) * Math.cos(angle) - (x - centre.x) * Math.sin(angle);
    };
    const radius = Math.hypot(
      getExtent([evaluateProfile(TRUNK_DEPTH_PROFILE, fraction), 0, 0]),
      getExtent([0, 0, evaluateProfile(TRUNK_WIDTH_PROFILE, fraction)]),
    );
    return { ...centre, radius };
  });
}

function drawHead({ chest, head }: Skeleton, { project, palette }: FigureStyle): string {
  const { skin } = palette.near;
  const drawPart = (start: Vector, end: Vector, profile: number[], color: string) => {
    const ends = [getBonePoint(head, start), getBonePoint(head, end)] as const;
    return drawCapsule(sampleLimb(project, ends, profile), color);
  };
  const neck = [getBonePoint(chest, [0.5, 7.5, 0]), getBonePoint(head, [-1, -4, 0])] as const;
  return [
    drawCapsule(sampleLimb(project, neck, [4.3, 3.8]), palette.neck),
    drawPart([-6.5, 9, 0], [-7, 10.5, 0], [4.4], palette.hair),
    drawPart([-1.5, 1, 0], [0, 2, 0], [9.6], palette.hair),
    drawPart([2, 0, 0], [3.6, -5.2, 0], [7.6, 7.4, 5.2], skin),
    drawPart([8, -0.5, 0], [9.6, -3, 0], [1, 1.4], skin),
    drawPart([4.5, 7.4, -2], [-2.5, 3.5, 4.5], [3.4, 5, 4.4], palette.hair),
  ].join('');
}

function drawTrunk(skeleton: Skeleton, { project, palette }: FigureStyle): string {
  const { spine, chest, leftArm, rightArm } = skeleton;
  const trunk = sampleTrunk(spine, project);
  const collar = getBonePoint(chest, [0, 0.5, 0]);
  return [
    drawBand(trunk.slice(0, HEM_INDEX + 2), palette.near.leggings),
    drawBand(trunk.slice(HEM_INDEX), palette.shirt),
    ...[leftArm, rightArm].map(({ shoulder }) =>
      drawCapsule(sampleLimb(project, [collar, shoulder], [7.8, 5.8]), palette.shirt),
    ),
  ].join('');
}

/** Paints from back to front. The camera is always on the figure's right. */
export function drawFigure(skeleton: Skeleton, style: FigureStyle): string {
  const { leftLeg, rightLeg } = skeleton;
  const hips = sampleLimb(style.project, [leftLeg.hip, rightLeg.hip], [10, 11.5, 10]);
  return [
    drawArm(skeleton.leftArm, 'far', style),
    drawLeg(leftLeg, 'far', style),
    drawCapsule(hips, style.palette.near.leggings),
    drawLeg(rightLeg, 'near', style),
    drawTrunk(skeleton, style),
    drawHead(skeleton, style),
    drawArm(skeleton.rightArm, 'near', style),
  ].join('');
}
