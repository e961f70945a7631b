import { defineBookingJob } from './define';

export const rentalJobs = [
  defineBookingJob('watchRental'),
  defineBookingJob('endWaiting'),
  defineBookingJob('remindRenter'),
] as const;
