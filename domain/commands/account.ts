import { z } from 'zod';
import { favouriteEditSchema } from '../account/favourites';
import { contactSchema, emailSchema } from '../account/profile';
import { ratingSchema } from '../account/rating';
import { reportSchema } from '../account/report';
import { idSchema } from '../shared/fields';
import { languageSchema } from '../shared/language';
import type { PaymentMethod } from '../account/user';
import { command } from './define';

const MAX_CARD_TOKEN_LENGTH = 4096;
const MAX_PUSH_TOKEN_LENGTH = 1024;

const inLanguage = z.object({ language: languageSchema });
const pushToken = z.object({ token: z.string().min(1).max(MAX_PUSH_TOKEN_LENGTH) });
const card = z.object({ paymentMethodId: idSchema });

export const accountCommands = {
  sendVerification: command()(inLanguage),
  /** Needs no sign-in, and answers the same whether or not the account exists. */
  sendPasswordReset: command()(inLanguage.extend({ email: emailSchema })),
  /** Makes the User of a sign-in whose email is verified. */
  createAccount: command()(inLanguage.extend(contactSchema.shape)),
  /** Needs a recent sign-in. */
  deleteAccount: command()(z.object({})),

  savePushToken: command()(pushToken),
  /** Needs no sign-in, so that a phone that signed out offline can still end its pushes. */
  forgetPushToken: command()(pushToken.extend({ userId: idSchema })),

  editFavourite: command()(favouriteEditSchema),

  addCard: command<PaymentMethod>()(
    z.object({ token: z.string().min(1).max(MAX_CARD_TOKEN_LENGTH) }),
  ),
  setDefaultCard: command()(card),
  removeCard: command()(card),

  rateTrip: command()(
    ratingSchema.pick({ bookingId: true, stars: true, tags: true, comment: true }),
  ),
  resendReceipt: command()(z.object({ bookingId: idSchema })),
  /** The app makes `reportId`, so a report that is sent twice is stored once. */
  reportProblem: command()(
    reportSchema
      .pick({ bookingId: true, category: true, text: true })
      .extend({ reportId: idSchema }),
  ),
};
