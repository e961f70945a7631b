import { defineBookingJob } from './define';

export const accountJobs = [
  defineBookingJob('issueReceipt'),
  defineBookingJob('mailReceipt'),
] as const;
