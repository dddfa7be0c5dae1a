import type { Language } from '../languages';
import en from './en.json';

export type MessageTexts = typeof en;

const TEXTS: Partial<Record<Language, MessageTexts>> = { en };

export function textsFor(language: Language): MessageTexts {
  return TEXTS[language] ?? en;
}

/** Fills each `{{placeholder}}` in one pass, so a scale whose name looks like one keeps its name. */
export function fill(template: string, values: Record<string, string | number>): string {
  return template.replace(/\{\{(\w+)\}\}/g, (placeholder, name: string) =>
    String(values[name] ?? placeholder),
  );
}
