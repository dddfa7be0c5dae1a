import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';

// Latin with its extensions, Greek, punctuation, arrows and the minus. A browser fills in any other letter itself.
const TEXT_RANGES = [
  [0x20, 0x21f],
  [0x370, 0x3ff],
  [0x2000, 0x2212],
] as const;

const TEXT = TEXT_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
).join('');

/** The icons whose names stand in quotes anywhere in the source. */
function usedIcons(sourceDir: string): Record<string, number> {
  const all: Record<string, number> = createRequire(import.meta.url)(
    `${ICON_PACKAGE}/glyphmaps/MaterialDesignIcons.json`,
  );
  const quoted = readdirSync(sourceDir, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap(
      (file) => readFileSync(path.join(sourceDir, file), 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? [],
    );
  const names = new Set(quoted);
  return Object.fromEntries(Object.entries(all).filter(([name]) => names.has(name)));
}

/** Cuts the icon set and the fonts down to what the app uses, which spares a weak connection 1.7 MB. */
export function slimFonts(sourceDir: string): Plugin {
  const icons = usedIcons(sourceDir);

  return {
    name: 'slim-fonts',
    enforce: 'pre',
    async load(id) {
      if (id.endsWith('glyphmaps/MaterialDesignIcons.json')) return JSON.stringify(icons);
      if (!id.endsWith('.ttf')) return null;

      const characters = id.includes(ICON_PACKAGE) ? String.fromCodePoint(...Object.values(icons)) : TEXT;
      const source = await subsetFont(readFileSync(id), characters, {
        targetFormat: 'woff2',
        noLayoutClosure: true,
      });
      const file = this.emitFile({ type: 'asset', name: `${path.basename(id, '.ttf')}.woff2`, source });
      return { code: `export default import.meta.ROLLUP_FILE_URL_${file};`, moduleType: 'js' };
    },
  };
}
