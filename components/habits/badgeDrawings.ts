import type { BadgeCode } from '@/lib/core/insights/badges';

/** `ground` is the frame's fill, `ink` the subject, and `tint` the ink at low opacity. */
type Tone = 'ground' | 'ink' | 'tint';
/** A filled path, or a stroked one when it has a `strokeWidth`. */
type Layer = { path: string; tone: Tone; strokeWidth?: number };
/** Coordinates are in a 96 × 96 box. */
type Drawing = { frame: string; layers: Layer[] };

function drawCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function drawStar(x: number, y: number, size: number): string {
  const control = `Q${x} ${y}`;
  return `M${x} ${y - size}${control} ${x + size} ${y}${control} ${x} ${y + size}${control} ${x - size} ${y}${control} ${x} ${y - size}Z`;
}

/** Draws `count` half-waves, each 8 wide. */
function drawWave(x: number, y: number, count: number): string {
  return `M${x} ${y}q4-4 8 0${'t8 0'.repeat(count - 1)}`;
}

const CIRCLE = drawCircle(48, 48, 45);
const HEXAGON =
  'M42 4.5q6-3.5 12 0l29 16.5q6 3.5 6 10.5v33q0 7-6 10.5l-29 16.5q-6 3.5-12 0l-29-16.5q-6-3.5-6-10.5v-33q0-7 6-10.5Z';
const SQUIRCLE = 'M48 6C82 6 90 14 90 48S82 90 48 90 6 82 6 48 14 6 48 6Z';
const SHIELD =
  'M44 4q4-1.5 8 0l29 9q6 2 6 8v26c0 22-15 37-36 45q-3 1-6 0C24 84 9 69 9 47V21q0-6 6-8Z';

export const BADGE_DRAWINGS: Record<BadgeCode | 'milestone', Drawing> = {
  // A paper boat.
  firstLog: {
    frame: CIRCLE,
    layers: [
      { path: 'M48 22 64 46 48 51 32 46Z', tone: 'tint' },
      { path: 'M48 22 64 46 48 51Z', tone: 'ink' },
      { path: 'M20 45 48 54 76 45 65 64H31Z', tone: 'ink' },
      { path: drawWave(32, 72, 4), tone: 'tint', strokeWidth: 3 },
    ],
  },
  // A sunrise with seven rays.
  streak7: {
    frame: HEXAGON,
    layers: [
      { path: 'M33 56a15 15 0 0 1 30 0Z', tone: 'ink' },
      {
        path: 'M48 34v-9M57.5 36l3.5-7M38.5 36 35 29M65 42l6-5M31 42l-6-5M69.5 51l6.5-1.5M26.5 51 20 49.5',
        tone: 'ink',
        strokeWidth: 3.5,
      },
      { path: 'M26 62h44M35 69h26M43 76h10', tone: 'tint', strokeWidth: 3.5 },
    ],
  },
  // The moon over water.
  streak30: {
    frame: HEXAGON,
    layers: [
      { path: 'M45 22a20 20 0 1 0 21 26A17 17 0 0 1 45 22Z', tone: 'ink' },
      { path: drawStar(61, 32, 8) + drawStar(72, 42, 4), tone: 'ink' },
      { path: drawWave(32, 71, 4), tone: 'tint', strokeWidth: 3 },
    ],
  },
  // A lighthouse.
  streak100: {
    frame: HEXAGON,
    layers: [
      { path: 'M39 32 19 28v14l20-6ZM57 32l20-4v14l-20-6Z', tone: 'tint' },
      { path: 'M48 18l9 10H39ZM43 30h10v8H43ZM41 41h14l4 29H37Z', tone: 'ink' },
      { path: 'M38 53l20-5M36 64l24-6', tone: 'ground', strokeWidth: 3.5 },
      { path: 'M39 40h18M31 71h34', tone: 'ink', strokeWidth: 3 },
    ],
  },
  // An anchor inside a returning arrow.
  comeback: {
    frame: SHIELD,
    layers: [
      { path: 'M25 35a25 25 0 1 1-1.5 17M23 24l1.5 11.5L36 33', tone: 'tint', strokeWidth: 4 },
      {
        path: `${drawCircle(48, 34, 3.5)}M48 38v22M42 44h12M36 51q2 9 12 9t12-9`,
        tone: 'ink',
        strokeWidth: 3.5,
      },
    ],
  },
  // A bathroom scale.
  weighIns10: {
    frame: SQUIRCLE,
    layers: [
      { path: 'M34 24h28q10 0 10 10v28q0 10-10 10H34q-10 0-10-10V34q0-10 10-10Z', tone: 'ink' },
      { path: 'M33 36q15-11 30 0l-6 10q-9-5-18 0Z', tone: 'ground' },
      { path: 'M48 44l3-9', tone: 'ink', strokeWidth: 2.5 },
      { path: 'M39 55v8M57 55v8', tone: 'ground', strokeWidth: 6 },
    ],
  },
  // A sailing boat on level water.
  greenWeeks4: {
    frame: SHIELD,
    layers: [
      { path: 'M47 19q17 13 20 32H47Z', tone: 'ink' },
      { path: 'M43 27v24H28Z', tone: 'tint' },
      { path: 'M25 55h46q-4 10-13 10H38q-9 0-13-10Z', tone: 'ink' },
      { path: 'M34 72h28', tone: 'tint', strokeWidth: 3.5 },
    ],
  },
  // Footprints.
  walks25: {
    frame: SQUIRCLE,
    layers: [
      {
        path: 'M36 32c7 0 9 8 9 14l-1 13-12 1c-2-5-5-9-5-15 0-7 3-13 9-13ZM32.5 64l11.5-1c2 13-11 15-11.5 1Z',
        tone: 'tint',
      },
      {
        path: 'M60 21c-7 0-9 8-9 14l1 13 12 1c2-5 5-9 5-15 0-7-3-13-9-13ZM63.5 53 52 52c-2 13 11 15 11.5 1Z',
        tone: 'ink',
      },
    ],
  },
  // Two speech bubbles.
  firstPost: {
    frame: CIRCLE,
    layers: [
      { path: 'M50 43h16q9 0 9 9v6q0 7-6 8.5V74l-9-7H50q-9 0-9-9v-6q0-9 9-9Z', tone: 'tint' },
      {
        path: 'M32 26h22q10 0 10 10v10q0 10-10 10H39l-11 9V55q-6-2-6-9V36q0-10 10-10Z',
        tone: 'ink',
      },
      { path: 'M43 49c-15-9-6-20 0-12 6-8 15 3 0 12Z', tone: 'ground' },
    ],
  },
  // A flag on a buoy.
  milestone: {
    frame: CIRCLE,
    layers: [
      { path: 'M48 21 69 30 48 39Z', tone: 'tint' },
      { path: 'M47 21v32', tone: 'ink', strokeWidth: 3.5 },
      { path: 'M33 65a14 15 0 0 1 28 0Z', tone: 'ink' },
      { path: drawWave(32, 72, 4), tone: 'tint', strokeWidth: 3 },
    ],
  },
};
