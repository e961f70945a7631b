import { z } from 'zod';
import type { Rental } from '@domain/booking/booking';
import { depositKeptSchema, typedCodeSchema, type DepositKept } from '@domain/rental/booking';

/** Øre from "1 200", "349,50", "kr 350" or "350,-". Null for the rest, such as "1.200". */
export function parseKroner(text: string): number | null {
  const bare = text.replace(/\s|kr\.?|nok/gi, '').replace(/[.,][-–]$/, '');
  return /^\d+([.,]\d{1,2})?$/.test(bare) ? Math.round(Number(bare.replace(',', '.')) * 100) : null;
}

const handOverFields = z.object({
  by: z.enum(['code', 'id']),
  code: z.string(),
  idChecked: z.boolean(),
  licenceChecked: z.boolean(),
});
export type HandOverForm = z.infer<typeof handOverFields>;

export function handOverSchema({
  declaration,
}: Pick<Rental, 'declaration'>): typeof handOverFields {
  return handOverFields
    .refine(({ by, code }) => by === 'id' || typedCodeSchema.safeParse(code).success, {
      path: ['code'],
    })
    .refine(({ by, idChecked }) => by === 'code' || idChecked, { path: ['idChecked'] })
    .refine(({ licenceChecked }) => !declaration || licenceChecked, { path: ['licenceChecked'] });
}

const takeBackFields = z.object({ keeping: z.boolean(), amount: z.string(), reason: z.string() });
export type TakeBackForm = z.infer<typeof takeBackFields>;

export function createTakeBackForm(kept: DepositKept | null): TakeBackForm {
  return kept
    ? { keeping: true, amount: String(kept.amountOre / 100), reason: kept.reason }
    : { keeping: false, amount: '', reason: '' };
}

export function takeBackSchema(depositOre: number): typeof takeBackFields {
  const { amountOre, reason } = depositKeptSchema.shape;
  const amount = amountOre.max(depositOre);
  return takeBackFields
    .refine(form => !form.keeping || amount.safeParse(parseKroner(form.amount)).success, {
      path: ['amount'],
    })
    .refine(form => !form.keeping || reason.safeParse(form.reason).success, { path: ['reason'] });
}
