import { defineBookingJob } from './define';

export const rideJobs = [
  defineBookingJob('search'),
  defineBookingJob('watchDriver'),
  defineBookingJob('replaceRide'),
  defineBookingJob('remindOfRide'),
  defineBookingJob('checkReservation'),
  defineBookingJob('alertUnreserved'),
  defineBookingJob('alertUnserved'),
  defineBookingJob('deleteDrivenPath'),
] as const;
