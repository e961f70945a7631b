import ical from 'ical-generator';
import type { Booking } from '@domain/booking/booking';
import { serviceName } from '@domain/booking/wording';
import type { Language } from '@domain/shared/language';
import { SECOND } from '@domain/shared/time';
import type { Attachment } from '../core/mailer';

/** The event's id is the booking's, so that a later file replaces an earlier one in a calendar. */
export function buildCalendarFile(booking: Booking, language: Language): Attachment {
  const { id, serviceCode, pickup, dropoff, createdAt, updatedAt } = booking;
  const start = booking.scheduledFor ?? createdAt;
  const places = dropoff ? `${pickup.label} – ${dropoff.label}` : pickup.label;
  const calendar = ical({ prodId: { company: 'Fjordvei', product: 'Bookings', language } });
  calendar.createEvent({
    id: `${encodeURIComponent(id)}@fjordvei`,
    sequence: Math.floor((updatedAt - createdAt) / SECOND),
    stamp: new Date(updatedAt),
    start: new Date(start),
    end: new Date(start + booking.estDurationS * SECOND),
    summary: `${serviceName(serviceCode, language)}: ${places}`,
    location: { title: pickup.label, geo: { lat: pickup.lat, lon: pickup.lng } },
  });
  return {
    filename: 'fjordvei.ics',
    contentType: 'text/calendar; charset=utf-8',
    content: calendar.toString(),
  };
}
