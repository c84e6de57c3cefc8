const TARGET_SECTION_COUNT = 4;
const MIN_STEP = 10_00;

/** In grosze. `start` is the lowest line, and each of the sections above it is `step` high. */
export interface Axis {
  start: number;
  step: number;
  sectionCount: number;
}

/** Return an axis of round amounts that covers zero and every one of `amounts`. */
export function buildAxis(amounts: number[]): Axis {
  const minimum = Math.min(0, ...amounts);
  const maximum = Math.max(MIN_STEP, ...amounts);
  const exactStep = Math.max(MIN_STEP, (maximum - minimum) / TARGET_SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= exactStep) ?? 10);
  const start = Math.floor(minimum / step) * step;
  return { start, step, sectionCount: Math.ceil((maximum - start) / step) };
}
