import { defineBookingJob } from './define';

export const bookingJobs = [defineBookingJob('holds'), defineBookingJob('redact')] as const;
