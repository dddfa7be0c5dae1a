import { wholeMinutes } from '@beehive/core/time';

export type Weighing = [at: number, grams: number];

interface Disturbance {
  beforeG: number;
  afterG: number;
  endedAt: number;
  /** The weight up to an hour after the last step. */
  settledG: number;
}

function hoursBetween(earlier: number, later: number): number {
  return wholeMinutes(earlier, later) / 60;
}

/** Steps that follow each other within an hour, as boxes come off and go back on, are one disturbance. */
function findDisturbances(weighings: Weighing[], thresholdG: number): Disturbance[] {
  const found: Disturbance[] = [];
  weighings.forEach(([at, grams], index) => {
    const [previousAt, previousG] = weighings[index - 1] ?? [at, grams];
    // Across a gap bees alone can move the weight, so the bar rises with each hour.
    const isStep = Math.abs(grams - previousG) >= thresholdG * Math.max(1, hoursBetween(previousAt, at));
    const last = found.at(-1);
    if (last && hoursBetween(last.endedAt, at) <= 1) {
      last.settledG = grams;
      if (isStep) Object.assign(last, { afterG: grams, endedAt: at });
    } else if (isStep) {
      found.push({ beforeG: previousG, afterG: grams, endedAt: at, settledG: grams });
    }
  });
  return found;
}

/** How much of the change over these weighings came in steps that stayed, if that reaches the threshold. */
export function lastingStepG(weighings: Weighing[], thresholdG: number): number | null {
  const total = findDisturbances(weighings, thresholdG)
    .filter(
      ({ beforeG, afterG, settledG }) => Math.sign(afterG - beforeG) * (settledG - beforeG) > thresholdG / 2,
    )
    .reduce((sum, { beforeG, afterG }) => sum + afterG - beforeG, 0);
  return Math.abs(total) >= thresholdG ? total : null;
}
