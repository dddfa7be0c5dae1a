import type { Scale } from '@beehive/core/api/scale';

export interface ListedScale {
  scale: Scale;
  isAuxiliary: boolean;
}

/** The server's order, with each auxiliary moved under its main scale. */
export function nestScales(scales: Scale[]): ListedScale[] {
  const auxiliaries = new Map<string | null, Scale[]>(scales.map(({ id }) => [id, []]));
  for (const scale of scales) auxiliaries.get(scale.parentScaleId)?.push(scale);

  return scales
    .filter(({ parentScaleId }) => !auxiliaries.has(parentScaleId))
    .flatMap((main) =>
      [main, ...(auxiliaries.get(main.id) ?? [])].map((scale) => ({ scale, isAuxiliary: scale !== main })),
    );
}
