import { drawFigure } from './drawFigure';
import type { Palette } from './palette';
import type { Motion, Prop } from './pose';
import { createProjection, drawLine, drawPolygon, type Projection } from './shapes';
import { getBonePoint, type Skeleton } from './skeleton';
import { rotate, translate, type Vector } from './vector';

const FRAME_SIZE_PX = 840;
const MIN_VIEW_SIZE = 190;
const MARGIN = 14;
const CHAIR = { depth: 40, halfWidth: 20, seatHeight: 44, backHeight: 95 };
const MAT_HALF_LENGTH = 88;

/** A square region of the picture. */
type View = { x: number; y: number; size: number };

function listFloorCorners(startX: number, endX: number, halfWidth: number, y = 0): Vector[] {
  return [
    [startX, y, -halfWidth],
    [endX, y, -halfWidth],
    [endX, y, halfWidth],
    [startX, y, halfWidth],
  ];
}

function listFootprint({ kind, x }: Prop): Vector[] {
  if (kind === 'chair') return listFloorCorners(x, x + CHAIR.depth, CHAIR.halfWidth);
  if (kind === 'wall') return listFloorCorners(x, x + 10, 0);
  return listFloorCorners(x - MAT_HALF_LENGTH, x + MAT_HALF_LENGTH, 34);
}

function drawChair(chair: Prop, project: Projection, color: string): string {
  const { halfWidth, seatHeight, backHeight } = CHAIR;
  const feet = listFootprint(chair);
  const raise = (foot: Vector, height: number) => project(translate(foot, [0, height, 0]));
  const left: Vector = [chair.x, 0, -halfWidth];
  const right: Vector = [chair.x, 0, halfWidth];
  const backrest = [
    raise(left, backHeight),
    raise(right, backHeight),
    raise(right, backHeight - 12),
    raise(left, backHeight - 12),
  ];
  const seat = feet.map((foot) => raise(foot, seatHeight - 1));
  return [
    ...feet.map((foot) => {
      const height = foot[0] === chair.x ? backHeight : seatHeight - 1;
      return drawLine([raise(foot, 1), raise(foot, height)], color, 3);
    }),
    drawPolygon(backrest, color, 1.8),
    drawPolygon(seat, color, 1.8),
  ].join('');
}

function drawProp(prop: Prop, project: Projection, palette: Palette): string {
  if (prop.kind === 'chair') return drawChair(prop, project, palette.prop);
  if (prop.kind === 'mat') return drawPolygon(listFootprint(prop).map(project), palette.mat, 2);
  const { x } = project([prop.x + 2, 0, 0]);
  return `<rect x="${x}" y="-300" width="300" height="600" fill="${palette.mat}"/>`;
}

/** Returns the view that contains the prop and the figure in every one of `frames`. */
export function fitView(motion: Motion, frames: readonly Skeleton[]): View {
  const positions = frames.flatMap(({ head, leftArm, rightArm, leftLeg, rightLeg, spine }) => [
    getBonePoint(head, [0, 13, 0]),
    ...spine.map((bone) => getBonePoint(bone, [-10, 0, 0])),
    ...[leftArm, rightArm].map((arm) => translate(arm.wrist, arm.handDirection, 12)),
    ...[leftLeg, rightLeg].flatMap((leg) => [
      leg.knee,
      translate(leg.ankle, rotate([17, -8, 0], leg)),
    ]),
  ]);
  if (motion.prop) positions.push(...listFootprint(motion.prop));
  const points = positions.map(createProjection(motion.cameraYaw));
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const size = Math.max(MIN_VIEW_SIZE, right - left + 2 * MARGIN, bottom - top + 2 * MARGIN);
  return { x: (left + right - size) / 2, y: (top + bottom - size) / 2, size };
}

/** Returns one frame as an SVG document. */
export function drawScene(skeleton: Skeleton, motion: Motion, view: View, palette: Palette) {
  const { prop, cameraYaw, hasFists = false } = motion;
  const project = createProjection(cameraYaw);
  const { x, y, size } = view;
  const isFrontView = cameraYaw > 45;
  const frontShades = { ...palette.near, sleeve: palette.shirt };
  const figurePalette = isFrontView ? { ...palette, near: frontShades, far: frontShades } : palette;
  const layers = [
    prop ? drawProp(prop, project, palette) : '',
    drawFigure(skeleton, { project, palette: figurePalette, hasFists }),
  ];
  const isPropInFront = prop?.kind === 'chair' && prop.x > 0 && isFrontView;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${FRAME_SIZE_PX}" height="${FRAME_SIZE_PX}" viewBox="${x} ${y} ${size} ${size}">`,
    `<rect x="${x - 1}" y="${y - 1}" width="${size + 2}" height="${size + 2}" fill="${palette.background}"/>`,
    `<rect x="${x - 1}" y="-17" width="${size + 2}" height="${size}" fill="${palette.floor}"/>`,
    ...(isPropInFront ? layers.reverse() : layers),
    '</svg>',
  ].join('');
}
