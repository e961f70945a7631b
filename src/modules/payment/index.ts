export { BookingCard } from './components/BookingCard';
export { CardOptions } from './components/CardOptions';
export { CardRow } from './components/CardRow';
export { PaymentNotice } from './components/PaymentNotice';
export { type CardChoice, useCardChoice } from './hooks/cards';
export { paymentScreens } from './navigation/paymentScreens';
export { followCards, useCards } from './store';
