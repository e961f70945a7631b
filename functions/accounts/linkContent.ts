import type { Language } from '@domain/shared/language';
import type { EmailContent } from '../mail/compose';

const TEXTS = {
  verify: {
    en: {
      heading: 'Confirm your email',
      intro: 'Welcome to Fjordvei. Confirm that this address is yours, then go back to the app.',
      action: 'Confirm email',
    },
    nb: {
      heading: 'Bekreft e-postadressen',
      intro: 'Velkommen til Fjordvei. Bekreft at adressen er din, og gå så tilbake til appen.',
      action: 'Bekreft adressen',
    },
  },
  reset: {
    en: {
      heading: 'Reset your password',
      intro: 'We were asked to reset the password of your Fjordvei account.',
      action: 'Choose a new password',
    },
    nb: {
      heading: 'Lag nytt passord',
      intro: 'Vi er bedt om å tilbakestille passordet til Fjordvei-kontoen din.',
      action: 'Velg nytt passord',
    },
  },
};

const SMALL_PRINT = {
  en: 'The link works once, for a limited time. If you did not ask for it, ignore this email.',
  nb: 'Lenken virker én gang, i en begrenset tid. Har du ikke bedt om den, kan du se bort fra denne e-posten.',
};

/** Firebase's names for the languages of the page that a link opens. */
const PAGE_LANGUAGES = { en: 'en', nb: 'no' };

export function buildLinkContent(
  purpose: keyof typeof TEXTS,
  link: string,
  language: Language,
): EmailContent {
  const { heading, intro, action } = TEXTS[purpose][language];
  const url = new URL(link);
  url.searchParams.set('lang', PAGE_LANGUAGES[language]);
  return {
    language,
    subject: heading,
    heading,
    blocks: [intro, { label: action, url: url.href }, SMALL_PRINT[language]],
  };
}
