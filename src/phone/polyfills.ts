// Hermes has no Intl.PluralRules, which i18next needs for "1 seat" and "4 seats".
import 'intl-pluralrules';
