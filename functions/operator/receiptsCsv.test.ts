import { expect, test } from 'vitest';
import type { Receipt } from '@domain/account/receipt';
import { buildReceiptsCsv } from './receiptsCsv';

const TAXI = {
  number: 7,
  issuedAt: Date.UTC(2027, 1, 1, 9),
  reference: '3HQZ-W7K2',
  serviceCode: 'taxi',
  driverId: 'ase',
  vatPercent: 12,
  totalOre: 1173_00,
  vatOre: 125_68,
} as Receipt;

test('has a byte order mark, semicolons, decimal commas, and totals by VAT rate and driver', () => {
  const receipts: Receipt[] = [
    TAXI,
    { ...TAXI, number: 8, driverId: 'deleted', totalOre: 50_00, vatOre: 5_36 },
    {
      ...TAXI,
      number: 9,
      serviceCode: 'bike_rental',
      vatPercent: 25,
      totalOre: 100_00,
      vatOre: 20_00,
    },
  ];
  expect(buildReceiptsCsv(receipts, new Map([['ase', 'Åse Ødegård']])).split('\r\n')).toEqual([
    '\uFEFFReceipt;Issued;Reference;Service;Driver;Driver id;VAT %;Net NOK;VAT NOK;Total NOK',
    '7;01.02.2027 10:00;3HQZ-W7K2;Taxi;Åse Ødegård;ase;12;1047,32;125,68;1173,00',
    '8;01.02.2027 10:00;3HQZ-W7K2;Taxi;;deleted;12;44,64;5,36;50,00',
    '9;01.02.2027 10:00;3HQZ-W7K2;Bike rental;Åse Ødegård;ase;25;80,00;20,00;100,00',
    '',
    'VAT %;Receipts;Net NOK;VAT NOK;Total NOK',
    '12;2;1091,96;131,04;1223,00',
    '25;1;80,00;20,00;100,00',
    '',
    'Driver;Driver id;Receipts;Net NOK;VAT NOK;Total NOK',
    'Åse Ødegård;ase;2;1127,32;145,68;1273,00',
    ';deleted;1;44,64;5,36;50,00',
    '',
  ]);
});

test.each([
  ['=1+1', "'=1+1"],
  [' \t+47', "'+47"],
  ['-Ola', "'-Ola"],
  ['@Ola', "'@Ola"],
  ['007', "'007"],
  ['Ola; "Taxi"\r\n=2', '"Ola; ""Taxi"" =2"'],
  ['Ola,=2', '"Ola,=2"'],
])('keeps the name %j as one cell of text', (name, expected) => {
  expect(buildReceiptsCsv([TAXI], new Map([['ase', name]]))).toContain(`;Taxi;${expected};ase;`);
});
