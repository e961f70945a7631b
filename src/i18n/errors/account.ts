import { MAX_CARDS } from '@domain/account/card';
import { MAX_FAVOURITES } from '@domain/account/favourites';
import { RATING_PERIOD_DAYS } from '@domain/account/rating';
import { MAX_RESENDS_PER_DAY } from '@domain/account/receipt';
import type { AccountErrorCode } from '@domain/errors/account';
import type { Wording } from './wording';

export const accountErrors: Wording<AccountErrorCode> = {
  wrong_credentials: {
    en: 'The email or password is wrong.',
    nb: 'E-postadressen eller passordet er feil.',
  },
  email_in_use: {
    en: 'This email already has an account. Sign in, or reset your password.',
    nb: 'Denne e-postadressen har allerede en konto. Logg inn, eller lag nytt passord.',
  },
  weak_password: {
    en: 'That password is too easy to guess. Choose a longer one.',
    nb: 'Passordet er for lett å gjette. Velg et lengre.',
  },
  account_disabled: {
    en: 'This account is closed. Contact us to open it again.',
    nb: 'Denne kontoen er stengt. Kontakt oss for å åpne den igjen.',
  },
  social_sign_in_failed: {
    en: 'That sign-in did not go through. Try again, or use your email.',
    nb: 'Innloggingen gikk ikke gjennom. Prøv igjen, eller bruk e-post.',
  },
  email_unverified: {
    en: 'Your email is not confirmed yet. Open the link we sent you.',
    nb: 'E-postadressen er ikke bekreftet ennå. Åpne lenken vi sendte deg.',
  },
  mail_not_sent: {
    en: 'We could not send the email. Check the address and try again.',
    nb: 'Vi fikk ikke sendt e-posten. Sjekk adressen og prøv igjen.',
  },
  account_in_use: {
    en: 'A booking or a payment is still open. Finish it before you delete your account.',
    nb: 'En bestilling eller betaling er fortsatt åpen. Fullfør den før du sletter kontoen.',
  },
  recent_sign_in_required: {
    en: 'Confirm that it is you before the account is deleted.',
    nb: 'Bekreft at det er deg før kontoen slettes.',
  },
  too_many_favourites: {
    en: `You can have at most ${MAX_FAVOURITES} favourites. Delete one first.`,
    nb: `Du kan ha høyst ${MAX_FAVOURITES} favoritter. Slett en først.`,
  },
  label_taken: {
    en: 'You already have a favourite with that name.',
    nb: 'Du har allerede en favoritt med det navnet.',
  },
  too_many_cards: {
    en: `You can have at most ${MAX_CARDS} cards. Remove one first.`,
    nb: `Du kan ha høyst ${MAX_CARDS} kort. Fjern ett først.`,
  },
  card_in_use: {
    en: 'An open booking relies on this card, so it cannot be removed yet.',
    nb: 'En åpen bestilling bruker dette kortet, så det kan ikke fjernes ennå.',
  },
  already_rated: {
    en: 'You have already rated this trip.',
    nb: 'Du har allerede vurdert denne turen.',
  },
  rating_closed: {
    en: `A trip can be rated for ${RATING_PERIOD_DAYS} days, and that time has passed.`,
    nb: `En tur kan vurderes i ${RATING_PERIOD_DAYS} dager, og fristen er ute.`,
  },
  resend_limit: {
    en: `A receipt can be resent ${MAX_RESENDS_PER_DAY} times a day. Try again tomorrow.`,
    nb: `En kvittering kan sendes på nytt ${MAX_RESENDS_PER_DAY} ganger i døgnet. Prøv igjen i morgen.`,
  },
};
