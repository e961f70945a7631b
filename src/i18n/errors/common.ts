import type { CommonErrorCode } from '@domain/errors/common';
import type { Wording } from './wording';

export const commonErrors: Wording<CommonErrorCode> = {
  unreachable: {
    en: 'We could not reach Fjordvei. Check your connection and try again.',
    nb: 'Vi fikk ikke kontakt med Fjordvei. Sjekk nettet og prøv igjen.',
  },
  unexpected: {
    en: 'Something went wrong on our side. Try again.',
    nb: 'Noe gikk galt hos oss. Prøv igjen.',
  },
  signed_out: { en: 'Sign in again to continue.', nb: 'Logg inn på nytt for å fortsette.' },
  not_allowed: {
    en: 'Your account is not allowed to do that.',
    nb: 'Kontoen din har ikke tilgang til dette.',
  },
  not_found: { en: 'We could not find that.', nb: 'Vi fant ikke dette.' },
  invalid_input: {
    en: 'Some of the details are not valid. Check them and try again.',
    nb: 'Noen av opplysningene er ugyldige. Sjekk dem og prøv igjen.',
  },
  rate_limited: {
    en: 'Too many tries. Wait a while and try again.',
    nb: 'For mange forsøk. Vent litt og prøv igjen.',
  },
  request_conflict: {
    en: 'Your earlier try went through, so this one changed nothing.',
    nb: 'Det forrige forsøket gikk gjennom, så dette endret ingenting.',
  },
  too_many_bookings: {
    en: 'That is more than one person can book at a time. Contact us under Profile for larger bookings.',
    nb: 'Det er mer enn én person kan bestille om gangen. Kontakt oss under Profil for større bestillinger.',
  },
  wrong_state: {
    en: 'The booking has changed, so that is no longer possible.',
    nb: 'Bestillingen er endret, så dette går ikke lenger.',
  },
  service_inactive: {
    en: 'This service is not offered at the moment.',
    nb: 'Denne tjenesten tilbys ikke akkurat nå.',
  },
  price_changed: {
    en: 'The price has changed, and nothing was booked. Check the new price and confirm again.',
    nb: 'Prisen er endret, og ingenting er bestilt. Se den nye prisen og bekreft på nytt.',
  },
  fee_changed: {
    en: 'A cancellation fee now applies, so nothing was cancelled.',
    nb: 'Det er nå gebyr for å avbestille, så ingenting er avbestilt.',
  },
  payments_not_set_up: {
    en: 'Card payments are not set up, so nothing can be booked yet.',
    nb: 'Kortbetaling er ikke satt opp, så ingenting kan bestilles ennå.',
  },
  card_missing: { en: 'Choose a card to pay with.', nb: 'Velg et kort å betale med.' },
  card_declined: {
    en: 'The card was declined and was not charged. Try another card.',
    nb: 'Kortet ble avvist og er ikke belastet. Prøv et annet kort.',
  },
  payment_timeout: {
    en: 'The bank did not answer in time. Try again: you will not pay twice.',
    nb: 'Banken svarte ikke i tide. Prøv igjen. Du betaler ikke to ganger.',
  },
  payment_due: {
    en: 'An earlier trip is unpaid. Settle it before you book again.',
    nb: 'En tidligere tur er ikke betalt. Gjør opp før du bestiller igjen.',
  },
};
