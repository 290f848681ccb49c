import { interpolateLine, interpolateNumber, rotate, type Vector } from './vector';

const CAMERA_PITCH = 7;

/** A position in the picture, in centimetres, with y pointing down. */
export type Point = { x: number; y: number };
export type Circle = Point & { radius: number };
export type Projection = (position: Vector) => Point;

/** Returns an orthographic projection, so a limb's size does not depend on its depth. */
export function createProjection(cameraYaw: number): Projection {
  return (position) => {
    const [x, y] = rotate(position, { yaw: -cameraYaw, roll: CAMERA_PITCH });
    return { x, y: -y };
  };
}

function formatPoints(points: readonly Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`).join(' ');
}

/** The stroke rounds the corners by `cornerRadius`. */
export function drawPolygon(points: readonly Point[], color: string, cornerRadius = 0.1): string {
  const stroke = `stroke="${color}" stroke-width="${2 * cornerRadius}" stroke-linejoin="round"`;
  return `<polygon points="${formatPoints(points)}" fill="${color}" ${stroke}/>`;
}

export function drawLine(points: readonly Point[], color: string, width: number): string {
  const stroke = `stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"`;
  return `<polyline points="${formatPoints(points)}" fill="none" ${stroke}/>`;
}

export function drawCircle({ x, y, radius }: Circle, color: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

/** Draws the band that joins `circles`, with flat ends. */
export function drawBand(circles: readonly Circle[], color: string): string {
  const getEdge = (sign: number) =>
    circles.map((circle, index) => {
      const [previous, next] = [circles[index - 1] ?? circle, circles[index + 1] ?? circle];
      const angle = Math.atan2(next.y - previous.y, next.x - previous.x);
      return {
        x: circle.x - sign * circle.radius * Math.sin(angle),
        y: circle.y + sign * circle.radius * Math.cos(angle),
      };
    });
  return drawPolygon([...getEdge(1), ...getEdge(-1).reverse()], color);
}

/** As `drawBand`, with round ends. */
export function drawCapsule(circles: readonly Circle[], color: string): string {
  return drawBand(circles, color) + circles.map((circle) => drawCircle(circle, color)).join('');
}

/** Evaluates the Bézier curve with the control values `profile` at `fraction`. */
export function evaluateProfile(profile: readonly number[], fraction: number): number {
  if (profile.length <= 1) return profile[0] ?? 0;
  return interpolateNumber(
    evaluateProfile(profile.slice(0, -1), fraction),
    evaluateProfile(profile.slice(1), fraction),
    fraction,
  );
}

/** Returns circles from `start` to `end` whose radii follow `profile`. */
export function sampleLimb(
  project: Projection,
  [start, end]: readonly [Vector, Vector],
  profile: readonly number[],
): Circle[] {
  const segmentCount = 10;
  return Array.from({ length: segmentCount + 1 }, (_, index) => ({
    ...project(interpolateLine(start, end, index / segmentCount)),
    radius: evaluateProfile(profile, index / segmentCount),
  }));
}
