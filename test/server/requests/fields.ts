// The documents that guards.test.ts creates for the requests in this directory.

export const language = 'en';
export const ride = { bookingId: 'ride' };
export const done = { bookingId: 'done' };
export const rental = { bookingId: 'rider' };
export const card = { paymentMethodId: 'rider-card' };
