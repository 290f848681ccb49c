/** Consecutive integers from `start`, such as day numbers. */
export type Run = { start: number; length: number };

export function getRunEnd({ start, length }: Run): number {
  return start + length - 1;
}

/** Groups distinct, ascending `values` into runs. */
export function listRuns(values: Iterable<number>): Run[] {
  const runs: Run[] = [];
  let run: Run | undefined;
  for (const value of values) {
    if (run && run.start + run.length === value) {
      run.length += 1;
    } else {
      run = { start: value, length: 1 };
      runs.push(run);
    }
  }
  return runs;
}

export function getLongestLength(runs: readonly Run[]): number {
  return runs.reduce((longest, { length }) => Math.max(longest, length), 0);
}

/** Returns the length of the last run if it ends on or after `minEnd`, otherwise 0. */
export function getCurrentLength(runs: readonly Run[], minEnd: number): number {
  const run = runs.at(-1);
  return run && getRunEnd(run) >= minEnd ? run.length : 0;
}

/** Returns the first value at which any run reached `targetLength`, or null. */
export function findFirstCompletion(runs: readonly Run[], targetLength: number): number | null {
  const run = runs.find(({ length }) => length >= targetLength);
  return run ? run.start + targetLength - 1 : null;
}
