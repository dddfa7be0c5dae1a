import type { Language } from '@beehive/core/languages';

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

export const TEXTS: Record<Language, object> = { de, el, en, es, fr, hu, it, nb, pl, ro, sr };
