import { booked } from './booked';
import { planning } from './planning';

export const ride = {
  en: { ...planning.en, ...booked.en },
  nb: { ...planning.nb, ...booked.nb },
};
