// Hermes has no Intl.PluralRules, which i18next needs for "1 seat" and "4 seats".
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/nb.js';
