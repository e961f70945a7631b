import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { CsvError, parse } from 'csv-parse/sync';
import { z } from 'zod';
import { InputError } from '../inputError';
import { wordsOf } from '../search/words';

const SEPARATORS = [',', ';', '\t', '|'];

/** A fault in a list that the operator can put right. */
export class DataError extends InputError {
  constructor(file: string, line: number, cause: string) {
    super(`${basename(file)}, line ${line}: ${cause}`);
    this.name = 'DataError';
  }
}

/** A number with a decimal point or comma. Spreadsheets may write the minus as U+2212. */
export const decimalCell = z
  .string()
  .regex(/^[-+−]?(\d+|\d*[.,]\d+)(e[-+]?\d+)?$/i, 'must be a number such as 60.39 or 60,39')
  .transform(text => Number(text.replace(',', '.').replace('−', '-')));

const degreesCell = (limit: number) =>
  decimalCell.refine(value => Math.abs(value) <= limit, `must be from -${limit} to ${limit}`);
export const latitudeCell = degreesCell(90);
export const longitudeCell = degreesCell(180);

export const textCell = (max: number): z.ZodString =>
  z.string().max(max, `must be at most ${max} characters`);
export const nameCell = textCell(80).refine(
  name => wordsOf(name).length > 0,
  'needs a letter from A to Å, or a digit',
);

/** One of some lower-case words, typed in any case. */
export function choiceCell<const Choice extends string>(
  choices: readonly Choice[],
): z.ZodType<Choice, string> {
  return z
    .string()
    .toLowerCase()
    .pipe(z.literal(choices, `must be one of ${choices.join(', ')}`));
}

interface Line {
  line: number;
  cells: string[];
}

/**
 * Reads a UTF-8 list however a spreadsheet saved it. The schema's keys name the columns, in any
 * order, case and spacing (`nameEn` is "name_en" or "Name en"). An empty cell reaches the schema
 * as undefined. Empty rows, rows above the header and further named columns are passed over.
 */
export function readCsv<Schema extends z.ZodObject>(
  file: string,
  schema: Schema,
): (z.output<Schema> & { line: number })[] {
  const keys = Object.keys(schema.shape);
  const lines = readFileSync(file, 'utf8')
    .normalize()
    .split(/\r\n?|\n/);
  const garbled = lines.findIndex(line => line.includes('\uFFFD'));
  if (garbled >= 0) {
    throw new DataError(file, garbled + 1, 'the text is not UTF-8. Save it as "CSV UTF-8".');
  }

  const header = findHeader(file, lines, keys);
  const columns = header.cells.map(title => keys.find(key => sameTitle(key, title)));
  const twice = columns.find((key, index) => key && columns.indexOf(key) !== index);
  if (twice) throw new DataError(file, header.line, `the column ${titleOf(twice)} is there twice`);

  return rowsBelow(file, lines, header).map(({ line, cells }) => {
    if (cells.some((cell, index) => cell && !header.cells[index])) {
      const advice = `Put quotes round a value that contains "${header.separator}".`;
      throw new DataError(file, line, `a value has no column. ${advice}`);
    }
    const row = Object.fromEntries(
      keys.map(key => [key, cells[columns.indexOf(key)] || undefined]),
    );
    const result = schema.safeParse(row);
    if (result.success) return { ...result.data, line };
    throw new DataError(file, line, result.error.issues.map(i => causeOf(i, row)).join('; '));
  });
}

interface Header extends Line {
  separator: string;
}

/** The header is the first line that names every column, and it decides the separator. */
function findHeader(file: string, lines: string[], keys: string[]): Header {
  let closest = { line: 1, missing: keys };
  for (const [index, text] of lines.entries()) {
    for (const separator of SEPARATORS) {
      const cells = text.split(separator).map(title => tidy(title.replaceAll('"', '')));
      const missing = keys.filter(key => !cells.some(title => sameTitle(key, title)));
      if (missing.length === 0) return { line: index + 1, cells, separator };
      if (missing.length < closest.missing.length) closest = { line: index + 1, missing };
    }
  }
  const titles = closest.missing.map(titleOf).join(', ');
  throw new DataError(file, closest.line, `the header lacks the columns: ${titles}`);
}

function rowsBelow(file: string, lines: string[], header: Header): Line[] {
  const rows: Line[] = [];
  let line = header.line + 1;
  try {
    parse(lines.slice(header.line).join('\n'), {
      delimiter: header.separator,
      relax_column_count: true,
      relax_quotes: true,
      trim: header.separator !== '\t',
      on_record: (cells, read) => {
        rows.push({ line, cells: cells.map(tidy) });
        line = header.line + read.lines + 1;
        return null;
      },
    });
  } catch (error) {
    if (error instanceof CsvError) throw new DataError(file, line, 'a quote is out of place');
    throw error;
  }
  return rows.filter(row => row.cells.some(Boolean));
}

function causeOf(issue: z.core.$ZodIssue, row: Record<string, string | undefined>): string {
  if (issue.path.length === 0) return issue.message;
  const key = String(issue.path[0]);
  if (row[key] !== undefined) return `${titleOf(key)} "${row[key]}": ${issue.message}`;
  return `${titleOf(key)} ${issue.code === 'invalid_type' ? 'is empty' : issue.message}`;
}

const tidy = (cell: string) => cell.replace(/[\s\p{Cc}]+/gu, ' ').trim();
const titleOf = (key: string) => key.replace(/[A-Z]/g, '_$&').toLowerCase();
const squeeze = (title: string) => title.replace(/[\s_-]/g, '').toLowerCase();
const sameTitle = (a: string, b: string) => squeeze(a) === squeeze(b);
