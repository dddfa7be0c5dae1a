import { chance, ramp } from './noise';
import { solarDays, weatherOfDay } from './weather';

// A flow, then a dearth that uses up what it brought, so that the weight stays believable for years.
const CYCLE_DAYS = 84;
const FLOW_DAYS = 56;
const BEST_DAY_KG = 2.2;
/** The share of a day's nectar that is water, which the bees fan out overnight. */
const WATER_SHARE = 0.3;
const FORAGERS_KG = 0.45;

interface ColonyDay {
  storesKg: number;
  gatheredKg: number;
  eatenKg: number;
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** The weight of a hive that nobody disturbs. */
export class Colony {
  private readonly seed: number;
  private readonly cycles = new Map<number, ColonyDay[]>();

  constructor(seed: number) {
    this.seed = seed;
  }

  weightKg(at: number): number {
    const days = solarDays(at);
    const day = Math.floor(days);
    const hour = (days - day) * 24;
    const { storesKg, gatheredKg, eatenKg } = this.dayOf(day);

    const broughtIn = ramp(hour, 8, 19);
    const waterKg = WATER_SHARE * gatheredKg * broughtIn * (1 - ramp(hour, 18, 24));
    const flying = weatherOfDay(day).sunshine * ramp(hour, 5.5, 9.5) * (1 - ramp(hour, 15, 20));
    const hiveKg = 44 + 10 * chance(this.seed, -1);
    return (
      hiveKg + storesKg + gatheredKg * broughtIn + waterKg - (eatenKg * hour) / 24 - FORAGERS_KG * flying
    );
  }

  private dayOf(day: number): ColonyDay {
    const cycle = Math.floor(day / CYCLE_DAYS);
    const days = this.cycles.get(cycle) ?? this.planCycle(cycle);
    this.cycles.set(cycle, days);
    return days[day - cycle * CYCLE_DAYS] as ColonyDay;
  }

  private planCycle(cycle: number): ColonyDay[] {
    const strength = 0.7 + 0.6 * chance(this.seed, -2);
    const flowStart = Math.floor(chance(this.seed, -3) * CYCLE_DAYS);
    const gathered = Array.from({ length: CYCLE_DAYS }, (_, index) => {
      const day = cycle * CYCLE_DAYS + index;
      const dayOfFlow = (index - flowStart + CYCLE_DAYS) % CYCLE_DAYS;
      const bloom = 0.25 + 0.75 * ramp(dayOfFlow, 0, 8) * (1 - ramp(dayOfFlow, FLOW_DAYS - 8, FLOW_DAYS));
      return (
        BEST_DAY_KG * strength * bloom * weatherOfDay(day).sunshine * (0.8 + 0.4 * chance(this.seed, day))
      );
    });
    // Bees that stay in use far less than bees that fly.
    const appetites = gathered.map((_, index) => 0.25 + weatherOfDay(cycle * CYCLE_DAYS + index).sunshine);
    const kgPerAppetite = sum(gathered) / sum(appetites);

    let storesKg = 0;
    return gathered.map((gatheredKg, index) => {
      const eatenKg = kgPerAppetite * (appetites[index] ?? 0);
      const day = { storesKg, gatheredKg, eatenKg };
      storesKg += gatheredKg - eatenKg;
      return day;
    });
  }
}
