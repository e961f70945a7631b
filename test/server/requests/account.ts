import { card, done, language } from './fields';

export const accountRequests = {
  sendVerification: [{ language }],
  sendPasswordReset: [{ language, email: 'kari@example.com' }],
  createAccount: [{ language, name: 'Kari', phone: '+4740612345' }],
  deleteAccount: [{}],
  savePushToken: [{ token: 'phone' }],
  forgetPushToken: [{ userId: 'rider', token: 'phone' }],
  editFavourite: [{ action: 'delete', id: 'home' }],
  addCard: [{ token: 'dev:Visa:4242' }],
  setDefaultCard: [card, 'rider'],
  removeCard: [card, 'rider'],
  rateTrip: [{ ...done, stars: 1, tags: [], comment: '' }, 'rider'],
  resendReceipt: [done, 'rider'],
  reportProblem: [{ ...done, reportId: 'report', category: 'other', text: 'Late' }, 'rider'],
};
