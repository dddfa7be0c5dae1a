// Takes from Node what a phone lacks, and puts React Native's own, smaller web APIs in place of Node's.
import { Platform } from 'react-native';

for (const missing of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'Locale',
  'supportedValuesOf',
]) {
  delete Intl[missing];
}

if (Platform.OS === 'ios') {
  delete Intl.NumberFormat.prototype.formatToParts;
  const withoutSign = ([locale, { signDisplay: _, ...options } = {}]: any[]) => [locale, options];
  Intl.NumberFormat = new Proxy(Intl.NumberFormat, {
    construct: (target, args) => new target(...withoutSign(args)),
    apply: (target, _, args) => new target(...withoutSign(args)),
  });
}

for (const missing of ['TextDecoder', 'crypto']) delete globalThis[missing];
require('react-native/Libraries/Core/setUpXHR');
