import { readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, test } from 'vitest';

import { LANGUAGES } from '../src/languages';

const PLURAL_SUFFIX = /_(one|other)$/;

function flatten(texts: object, prefix = ''): [string, string][] {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );
}

/** Each key with its placeholders. An empty text counts as missing. */
function shapeOf(folder: string, language: string) {
  const texts = JSON.parse(
    readFileSync(path.join(import.meta.dirname, '../..', folder, `${language}.json`), 'utf8'),
  );
  return flatten(texts)
    .filter(([, text]) => text.trim() !== '')
    .map(([key, text]) => [key, [...new Set(text.match(/\{\{.*?\}\}/g))].sort()] as const);
}

describe.each(['mobile/App/Locales', 'core/src/messages'])('%s', (folder) => {
  test.each(LANGUAGES)('%s has every key, plural form and placeholder', (language) => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const expected = shapeOf(folder, 'en').flatMap(([key, placeholders]) =>
      PLURAL_SUFFIX.test(key)
        ? forms.map((form) => [key.replace(PLURAL_SUFFIX, `_${form}`), placeholders])
        : [[key, placeholders]],
    );
    expect(Object.fromEntries(shapeOf(folder, language))).toEqual(Object.fromEntries(expected));
  });
});
