import { z } from 'zod';
import { idSchema } from '../shared/fields';
import { daySchema } from '../shared/time';
import { defineBookingJob } from './define';

export const accountJobs = [
  defineBookingJob('issueReceipt'),
  defineBookingJob('mailReceipt'),
  z.object({ kind: z.literal('mailPasswordReset'), requestId: idSchema }),
  z.object({ kind: z.literal('eraseAccount'), userId: idSchema }),
  z.object({ kind: z.literal('removeVendorCards'), userId: idSchema }),
  z.object({ kind: z.literal('mailReport'), reportId: idSchema }),
  z.object({ kind: z.literal('mailDailySummary'), day: daySchema }),
  z.object({ kind: z.literal('deleteExpiredDocuments') }),
] as const;
