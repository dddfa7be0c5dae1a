import { wholeMinutes } from '@beehive/core/time';

export type Weighing = [at: number, grams: number];

/** The bees move the weight too, so a step of which this share remains has remained whole. */
const WHOLE_SHARE = 0.75;

/** The indexes of the weighings before its first step and after its last. */
interface Disturbance {
  start: number;
  end: number;
}

function hoursApart([at]: Weighing, [otherAt]: Weighing): number {
  return wholeMinutes(Math.min(at, otherAt), Math.max(at, otherAt)) / 60;
}

/** Steps that follow each other within an hour, as boxes come off and go back on, are one disturbance. */
function findDisturbances(weighings: Weighing[], thresholdG: number): Disturbance[] {
  const found: Disturbance[] = [];
  weighings.forEach((weighing, index) => {
    const previous = weighings[index - 1] ?? weighing;
    // Across a gap bees alone can move the weight, so the bar rises with each hour.
    if (Math.abs(weighing[1] - previous[1]) < thresholdG * Math.max(1, hoursApart(previous, weighing)))
      return;
    const last = found.at(-1);
    if (last && hoursApart(weighings[last.end] ?? weighing, weighing) <= 1) last.end = index;
    else found.push({ start: index - 1, end: index });
  });
  return found;
}

/** The weight beside a disturbance, up to an hour away from it, and at least one weighing away. */
function levelsOf(outwards: Weighing[]): { edgeG: number; nearG: number; farG: number } {
  const near = outwards.findLastIndex((weighing) => hoursApart(outwards[0] ?? weighing, weighing) <= 1);
  const gramsAt = (index: number): number => (outwards[index] ?? outwards[0])?.[1] ?? 0;
  return { edgeG: gramsAt(0), nearG: gramsAt(near), farG: gramsAt(Math.max(near, 1)) };
}

/**
 * The steps themselves, less what smaller moves within the hour undid. A weighing beyond a gap holds hours of the bees'
 * work, so it can only show that they did not last at all.
 */
function lastingPartG(earlier: Weighing[], later: Weighing[]): number {
  const [before, after] = [levelsOf(earlier.toReversed()), levelsOf(later)];
  const direction = Math.sign(after.edgeG - before.edgeG);
  const change = (fromG: number, toG: number): number => Math.max(0, direction * (toG - fromG));
  const stepG = change(before.edgeG, after.edgeG);
  const remainedG = Math.min(change(before.nearG, after.nearG), change(before.edgeG, after.nearG));
  const lastingG = remainedG >= WHOLE_SHARE * stepG ? stepG : remainedG;
  return change(before.farG, after.farG) >= lastingG / 2 ? direction * lastingG : 0;
}

/** How much of the change over these weighings came in steps that stayed, if that reaches the threshold. */
export function lastingStepG(weighings: Weighing[], thresholdG: number): number | null {
  const total = findDisturbances(weighings, thresholdG).reduce((sum, { start, end }, index, all) => {
    const earlier = weighings.slice(all[index - 1]?.end, start + 1);
    const later = weighings.slice(end, (all[index + 1]?.start ?? Infinity) + 1);
    return sum + lastingPartG(earlier, later);
  }, 0);
  return Math.abs(total) >= thresholdG ? total : null;
}
