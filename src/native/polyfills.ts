// The FormatJS polyfills depend on each other in this order. Hermes has no PluralRules, which
// i18next needs, and its DateTimeFormat lacks `timeZoneName: 'longOffset'`, which @date-fns/tz needs.
import '@formatjs/intl-getcanonicallocales/polyfill.js';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-numberformat/polyfill-force.js';
import '@formatjs/intl-numberformat/locale-data/en.js';
import '@formatjs/intl-numberformat/locale-data/es-US.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
import structuredClone from '@ungap/structured-clone';

// Hermes has no structuredClone, which the printer's code page encoder calls.
if (!('structuredClone' in globalThis)) {
  Object.assign(globalThis, {structuredClone});
}
