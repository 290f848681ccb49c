/** Centimetres: x is forward, y is up from the floor, z is toward the figure's right. */
export type Vector = readonly [x: number, y: number, z: number];

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns `origin + direction * distance`. */
export function translate(origin: Vector, direction: Vector, distance = 1): Vector {
  return [
    origin[0] + direction[0] * distance,
    origin[1] + direction[1] * distance,
    origin[2] + direction[2] * distance,
  ];
}

export function subtract(first: Vector, second: Vector): Vector {
  return translate(first, second, -1);
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function getDistance(first: Vector, second: Vector): number {
  return Math.hypot(...subtract(first, second));
}

export function normalize(vector: Vector): Vector {
  return translate([0, 0, 0], vector, 1 / Math.hypot(...vector));
}

export function interpolateNumber(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function interpolateLine(start: Vector, end: Vector, fraction: number): Vector {
  return translate(start, subtract(end, start), fraction);
}

/** Interpolates direction and length separately, which sweeps an arc around the origin. */
export function interpolateArc(start: Vector, end: Vector, fraction: number): Vector {
  const [startDirection, endDirection] = [normalize(start), normalize(end)];
  const angle = Math.acos(Math.min(1, getDotProduct(startDirection, endDirection)));
  if (angle < 0.001) return interpolateLine(start, end, fraction);
  const startTerm = translate([0, 0, 0], startDirection, Math.sin((1 - fraction) * angle));
  const direction = normalize(translate(startTerm, endDirection, Math.sin(fraction * angle)));
  const length = interpolateNumber(Math.hypot(...start), Math.hypot(...end), fraction);
  return translate([0, 0, 0], direction, length);
}

/** Degrees. Positive pitch leans forward, roll leans right, and yaw brings the right side forward. */
export type Rotation = { pitch?: number; roll?: number; yaw?: number };

function rotatePair(first: number, second: number, degrees: number): [number, number] {
  const [sine, cosine] = [Math.sin(toRadians(degrees)), Math.cos(toRadians(degrees))];
  return [first * cosine + second * sine, second * cosine - first * sine];
}

/** Applies yaw, then roll, then pitch. */
export function rotate(vector: Vector, { pitch = 0, roll = 0, yaw = 0 }: Rotation): Vector {
  let [x, y, z] = vector;
  [x, z] = rotatePair(x, z, yaw);
  [z, y] = rotatePair(z, y, roll);
  [x, y] = rotatePair(x, y, pitch);
  return [x, y, z];
}
