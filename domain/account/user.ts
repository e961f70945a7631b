import { z } from 'zod';
import { idSchema } from '../shared/fields';
import { pointSchema } from '../shared/geometry';
import { languageSchema } from '../shared/language';
import { instantSchema } from '../shared/time';

/** `users/{uid}` */
export const userSchema = z.object({
  id: idSchema,
  authSubject: idSchema,
  name: z.string(),
  phone: z.string(),
  email: z.string(),
  receiptEmail: z.string(),
  roles: z.array(z.enum(['rider', 'driver'])),
  textScale: z.number(),
  language: languageSchema,
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

/** `users/{uid}/places/{id}`: a favourite. */
export const placeSchema = pointSchema.extend({
  id: idSchema,
  userId: idSchema,
  label: z.string(),
  address: z.string(),
  placedByHand: z.boolean().optional(),
  createdAt: instantSchema,
});
export type Place = z.infer<typeof placeSchema>;

/** `paymentMethods/{id}` */
export const paymentMethodSchema = z.object({
  id: idSchema,
  userId: idSchema,
  providerId: z.string(),
  brand: z.string(),
  last4: z.string(),
  isDefault: z.boolean(),
});
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;
