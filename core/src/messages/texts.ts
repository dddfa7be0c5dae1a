import type { Language } from '../languages';
import de from './de.json';
import el from './el.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import hu from './hu.json';
import it from './it.json';
import nb from './nb.json';
import pl from './pl.json';
import ro from './ro.json';
import sr from './sr.json';

export type MessageTexts = typeof en;

const TEXTS: Record<Language, MessageTexts> = { de, el, en, es, fr, hu, it, nb, pl, ro, sr };

export function textsFor(language: Language): MessageTexts {
  return TEXTS[language];
}

/** Fills each `{{placeholder}}` in one pass, so a scale whose name looks like one keeps its name. */
export function fill(template: string, values: Record<string, string | number>): string {
  return template.replace(/\{\{(\w+)\}\}/g, (placeholder, name: string) =>
    String(values[name] ?? placeholder),
  );
}
