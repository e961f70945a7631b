import { stringify } from 'csv-stringify/sync';
import { singleLine } from '@domain/account/profile';
import type { Receipt } from '@domain/account/receipt';
import { serviceName } from '@domain/booking/wording';
import { norwegianClock } from '@domain/shared/time';

type Cell = string | number;

/**
 * A spreadsheet reads a cell as a formula, number or date by how it starts. An apostrophe makes it
 * text, so one goes before anything that does not start with a letter.
 */
function toTextCell(text: string): string {
  return singleLine(text).replace(/^(?=\P{L})/u, "'");
}

function toDecimalCell(value: string): string {
  return value.replace('.', ',');
}

/** The net amount, the VAT and the total, in kroner. */
function buildAmountCells(receipts: readonly Receipt[]): string[] {
  const totalOre = receipts.reduce((sum, receipt) => sum + receipt.totalOre, 0);
  const vatOre = receipts.reduce((sum, receipt) => sum + receipt.vatOre, 0);
  return [totalOre - vatOre, vatOre, totalOre].map(ore => toDecimalCell((ore / 100).toFixed(2)));
}

/** A row for each value of `field`: its label cells, the number of receipts, and their amounts. */
function buildTotalRows<Field extends keyof Receipt>(
  receipts: readonly Receipt[],
  field: Field,
  buildLabelCells: (value: Receipt[Field]) => Cell[],
): Cell[][] {
  return [...new Set(receipts.map(receipt => receipt[field]))].map(value => {
    const group = receipts.filter(receipt => receipt[field] === value);
    return [...buildLabelCells(value), group.length, ...buildAmountCells(group)];
  });
}

/**
 * Three tables: the receipts, the totals by VAT rate, and the totals by driver or host. A Norwegian
 * spreadsheet expects semicolons and decimal commas, and needs the byte order mark to read æøå.
 */
export function buildReceiptsCsv(
  receipts: readonly Receipt[],
  driverNames: ReadonlyMap<string, string>,
): string {
  const amountHeaders = ['Net NOK', 'VAT NOK', 'Total NOK'];
  const buildRateCells = (percent: number): Cell[] => [toDecimalCell(String(percent))];
  const buildDriverCells = (id: string | null): Cell[] =>
    id === null ? ['', ''] : [driverNames.get(id) ?? '', id].map(toTextCell);

  const rows: Cell[][] = [
    ['Receipt', 'Issued', 'Reference', 'Service', 'Driver', 'Driver id', 'VAT %', ...amountHeaders],
    ...receipts.map(receipt => [
      receipt.number,
      norwegianClock(receipt.issuedAt).format('DD.MM.YYYY HH:mm'),
      receipt.reference,
      serviceName(receipt.serviceCode, 'en'),
      ...buildDriverCells(receipt.driverId),
      ...buildRateCells(receipt.vatPercent),
      ...buildAmountCells([receipt]),
    ]),
    [],
    ['VAT %', 'Receipts', ...amountHeaders],
    ...buildTotalRows(receipts, 'vatPercent', buildRateCells),
    [],
    ['Driver', 'Driver id', 'Receipts', ...amountHeaders],
    ...buildTotalRows(receipts, 'driverId', buildDriverCells),
  ];
  // Text with a comma is quoted too, for a spreadsheet that splits at both separators.
  return stringify(rows, {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    quoted_match: /,\D/,
  });
}
