import fc from 'fast-check';

import {
  advancePlayback,
  getCurrentInterval,
  getPlayedMinutes,
  pausePlayback,
  resumePlayback,
  rewindInterval,
  skipInterval,
  startPlayback,
} from '@/lib/core/insights/playback';

const SECOND = 1000;
/** Five exercises, each 20 s of rest and 40 s of work, started at time 0. */
const started = startPlayback(5, 40, 0);

test.each([
  [0, { exerciseIndex: 0, kind: 'rest', remainingMs: 20 * SECOND }],
  [20, { exerciseIndex: 0, kind: 'work', remainingMs: 40 * SECOND }],
  [60, { exerciseIndex: 1, kind: 'rest', remainingMs: 20 * SECOND }],
  [299, { exerciseIndex: 4, kind: 'work', remainingMs: SECOND }],
])('after %d s without a tick the interval is %j', (seconds, expected) => {
  expect(getCurrentInterval(advancePlayback(started, seconds * SECOND))).toMatchObject(expected);
});

test('has no interval at the end', () => {
  expect(getCurrentInterval(advancePlayback(started, 300 * SECOND))).toBeNull();
});

test('counts no time after the end', () => {
  expect(getPlayedMinutes(advancePlayback(started, 7200 * SECOND))).toBe(5);
});

test('excludes a pause from the position and the played time', () => {
  const resumed = resumePlayback(pausePlayback(started, 30 * SECOND), 900 * SECOND);
  expect(advancePlayback(resumed, 905 * SECOND)).toMatchObject({
    positionMs: 35 * SECOND,
    playedMs: 35 * SECOND,
  });
});

test('a skip starts the next interval', () => {
  expect(getCurrentInterval(skipInterval(started, 5 * SECOND))).toMatchObject({
    kind: 'work',
    remainingMs: 40 * SECOND,
  });
});

test('skipped time is not played time', () => {
  expect(skipInterval(started, 5 * SECOND).playedMs).toBe(5 * SECOND);
});

test('a skip keeps a paused workout paused', () => {
  expect(skipInterval(pausePlayback(started, SECOND), 2 * SECOND).resumedAt).toBeNull();
});

test.each([
  ['the first rest restarts it', 10, 0],
  ['work returns to its rest', 100, 60],
  ['a rest returns to the previous work', 70, 20],
])('a rewind in %s', (_, seconds, expectedSeconds) => {
  expect(rewindInterval(started, seconds * SECOND).positionMs).toBe(expectedSeconds * SECOND);
});

test('a rewind does not reopen an ended workout', () => {
  expect(getCurrentInterval(rewindInterval(started, 300 * SECOND))).toBeNull();
});

test('continues from its position after the clock is set back', () => {
  const afterClockChange = advancePlayback(advancePlayback(started, 30 * SECOND), -3600 * SECOND);
  expect(advancePlayback(afterClockChange, -3599 * SECOND).positionMs).toBe(31 * SECOND);
});

test('the position stays on the timeline and played time never exceeds elapsed time', () => {
  const command = fc.tuple(
    fc.constantFrom(advancePlayback, pausePlayback, resumePlayback, skipInterval, rewindInterval),
    fc.nat(90 * SECOND),
  );
  fc.assert(
    fc.property(fc.array(command, { maxLength: 40 }), (commands) => {
      let playback = started;
      let now = 0;
      for (const [applyCommand, delayMs] of commands) {
        now += delayMs;
        playback = applyCommand(playback, now);
        expect(playback.positionMs).toBeGreaterThanOrEqual(0);
        expect(playback.positionMs).toBeLessThanOrEqual(playback.durationMs);
        expect(playback.playedMs).toBeLessThanOrEqual(now);
      }
    }),
    { seed: 4 },
  );
});
