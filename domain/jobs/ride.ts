import { defineBookingJob } from './define';

export const rideJobs = [defineBookingJob('search'), defineBookingJob('watchDriver')] as const;
