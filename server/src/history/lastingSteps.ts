import { wholeMinutes } from '@beehive/core/time';

export type Weighing = [at: number, grams: number];

/** The bees move the weight too, so a step of which this share remains has remained whole. */
const WHOLE_SHARE = 0.75;

interface Disturbance {
  /** The weight up to an hour before `beforeG`, or else the one before it. */
  calmG: number;
  beforeG: number;
  afterG: number;
  endedAt: number;
  /** The weight up to an hour after the last step, or else the next one. */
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
      const hourBefore = weighings.findIndex(([earlier]) => hoursBetween(earlier, previousAt) <= 1);
      const calmG = weighings[Math.min(hourBefore, index - 2)]?.[1] ?? previousG;
      found.push({ calmG, beforeG: previousG, afterG: grams, endedAt: at, settledG: grams });
    } else if (last?.endedAt === previousAt) last.settledG = grams;
  });
  return found;
}

/** The steps themselves, unless smaller moves around them undid a part. Then it is what remained. */
function lastingPartG({ calmG, beforeG, afterG, settledG }: Disturbance): number {
  const stepG = afterG - beforeG;
  const direction = Math.sign(stepG);
  const remainedG = Math.min(direction * (settledG - calmG), direction * (settledG - beforeG));
  return remainedG >= WHOLE_SHARE * Math.abs(stepG) ? stepG : direction * Math.max(0, remainedG);
}

/** How much of the change over these weighings came in steps that stayed, if that reaches the threshold. */
export function lastingStepG(weighings: Weighing[], thresholdG: number): number | null {
  const total = findDisturbances(weighings, thresholdG).reduce(
    (sum, disturbance) => sum + lastingPartG(disturbance),
    0,
  );
  return Math.abs(total) >= thresholdG ? total : null;
}
