import type { RentalErrorCode } from '@domain/errors/rental';
import { BLOCK_HORIZON_YEARS, MAX_BLOCKS_PER_VEHICLE } from '@domain/rental/blocks';
import { MAX_HOURS, MIN_HOURS } from '@domain/rental/period';
import { HAND_OVER_EARLY_MS, NO_SHOW_AFTER_MS } from '@domain/rental/terms';
import { MINUTE } from '@domain/shared/time';
import type { Wording } from './wording';

export const rentalErrors: Wording<RentalErrorCode> = {
  hours_too_few: {
    en: `A rental lasts at least ${MIN_HOURS} hour.`,
    nb: `En leie varer minst ${MIN_HOURS} time.`,
  },
  hours_too_many: {
    en: `A rental lasts at most ${MAX_HOURS} hours.`,
    nb: `En leie varer høyst ${MAX_HOURS} timer.`,
  },
  hours_not_whole: { en: 'Rentals go by the whole hour.', nb: 'Du leier for hele timer.' },
  start_off_half_hour: {
    en: 'A rental starts on the hour or half-hour.',
    nb: 'En leie starter på hel eller halv time.',
  },
  start_passed: {
    en: 'That start time has passed. Choose a later one.',
    nb: 'Starttiden er passert. Velg en senere.',
  },
  out_of_season: {
    en: 'The station is closed for the season on that day.',
    nb: 'Utleiestedet er stengt for sesongen den dagen.',
  },
  closed_at_start: {
    en: 'The station is closed at that time.',
    nb: 'Utleiestedet er stengt på den tiden.',
  },
  closed_at_return: {
    en: 'The station would be closed when you come back.',
    nb: 'Utleiestedet er stengt når du skal levere.',
  },
  station_inactive: {
    en: 'This station takes no bookings at the moment.',
    nb: 'Dette utleiestedet tar ikke imot bestillinger nå.',
  },
  vehicle_elsewhere: {
    en: 'That one belongs to another station.',
    nb: 'Denne hører til et annet utleiested.',
  },
  vehicle_inactive: {
    en: 'That one is not for rent at the moment.',
    nb: 'Denne leies ikke ut akkurat nå.',
  },
  own_vehicle: {
    en: 'You are its host, so you cannot rent it.',
    nb: 'Du er vert for denne, så du kan ikke leie den.',
  },
  time_taken: {
    en: 'That time is no longer free. You have not been charged.',
    nb: 'Den tiden er ikke lenger ledig. Du er ikke belastet.',
  },
  licence_needed: {
    en: 'This boat has a licence requirement. Say how you meet it.',
    nb: 'Denne båten har krav til føreren. Oppgi hvordan du oppfyller det.',
  },
  deposit_declined: {
    en: 'The card was declined for the deposit, so nothing was booked or held. Try another card.',
    nb: 'Kortet ble avvist for depositumet, så ingenting er bestilt eller reservert. Prøv et annet kort.',
  },
  extension_too_short: {
    en: 'That return time has already passed. Add more hours.',
    nb: 'Den leveringstiden er allerede passert. Legg til flere timer.',
  },
  extension_pending: {
    en: 'The bank has not answered your last extension yet. Try again in a few minutes.',
    nb: 'Banken har ikke svart på forrige forlengelse ennå. Prøv igjen om noen minutter.',
  },
  too_early_to_hand_over: {
    en: `You can hand over from ${HAND_OVER_EARLY_MS / MINUTE} minutes before the start.`,
    nb: `Du kan levere ut fra ${HAND_OVER_EARLY_MS / MINUTE} minutter før start.`,
  },
  too_early_for_no_show: {
    en: `You can mark a no-show from ${NO_SHOW_AFTER_MS / MINUTE} minutes after the start.`,
    nb: `Du kan registrere «ikke møtt» fra ${NO_SHOW_AFTER_MS / MINUTE} minutter etter start.`,
  },
  renter_needs_card: {
    en: 'The renter must choose another card in their app first.',
    nb: 'Leietakeren må først velge et annet kort i appen.',
  },
  vehicle_out: { en: 'Another renter still has it.', nb: 'En annen leietaker har den fortsatt.' },
  no_replacement: {
    en: 'That one is of another kind, or needs another licence.',
    nb: 'Denne er av en annen type, eller krever et annet bevis.',
  },
  wrong_code: {
    en: 'That is not the code. Ask the renter to read it again.',
    nb: 'Koden stemmer ikke. Be leietakeren lese den på nytt.',
  },
  code_locked: {
    en: 'Too many wrong codes. Check the renter’s ID instead.',
    nb: 'For mange feil koder. Sjekk leietakerens legitimasjon i stedet.',
  },
  licence_unchecked: {
    en: 'Check the licence requirement before you hand over.',
    nb: 'Sjekk førerkravet før du leverer ut.',
  },
  late_hours_too_many: {
    en: 'That is more hours than the rental is late.',
    nb: 'Det er flere timer enn forsinkelsen.',
  },
  block_invalid: {
    en: `A block must end after it starts, in the future and within ${BLOCK_HORIZON_YEARS} years.`,
    nb: `En sperring må slutte etter at den starter, fram i tid og innen ${BLOCK_HORIZON_YEARS} år.`,
  },
  block_meets_booking: {
    en: 'It is booked in that time, so the block was not added.',
    nb: 'Den er bestilt i det tidsrommet, så ingenting er sperret.',
  },
  too_many_blocks: {
    en: `One boat or bike can have at most ${MAX_BLOCKS_PER_VEHICLE} blocks. Lift one first.`,
    nb: `Én båt eller sykkel kan ha høyst ${MAX_BLOCKS_PER_VEHICLE} sperringer. Opphev en først.`,
  },
  deposit_exceeded: {
    en: 'You cannot keep more than the deposit.',
    nb: 'Du kan ikke holde tilbake mer enn depositumet.',
  },
};
