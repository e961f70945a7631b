import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { choiceCell, latitudeCell, readCsv } from './csv';

const schema = z.object({
  name: z.string(),
  nameEn: z.string().optional(),
  kind: choiceCell(['village', 'sight']),
  lat: latitudeCell,
});
const dir = mkdtempSync(join(tmpdir(), 'fjordvei-csv-'));
afterAll(() => rmSync(dir, { recursive: true }));

function read(content) {
  writeFileSync(join(dir, 'list.csv'), content);
  return readCsv(join(dir, 'list.csv'), schema);
}
const HEADER = 'name,name_en,kind,lat\n';

test.each([
  ['plain', `${HEADER}Flåm kai,,village,60.86\n`, 2],
  [
    'a Norwegian spreadsheet',
    '\uFEFFname;name_en;kind;lat\r\n;;;\r\n\r\nFlåm kai;;village;60,86\r\n;;;\r\n',
    4,
  ],
  ['tabs', 'name\tname_en\tkind\tlat\nFlåm kai\t\tvillage\t60,86', 2],
  ['quotes', '\uFEFF"name","name_en","kind","lat"\n"Flåm kai", "", "village","60,86"', 2],
  [
    'a title',
    'sep=;\nVåre steder, 2027\nLAT;Kind;Name en;Name;Notes\n60,86;Village;;Flåm kai;ny',
    4,
  ],
  ['stray spaces and a decomposed å', `${HEADER} Fla\u030Am\u00A0 kai , , village , 60.86,,`, 2],
])('reads %s', (_, content, line) => {
  expect(read(content)).toEqual([{ name: 'Flåm kai', kind: 'village', lat: 60.86, line }]);
});

test.each([
  [`${HEADER}\n,,village,60`, 'line 3: name is empty'],
  [`${HEADER}"A\nB",,village,60\nC,,town,60`, 'line 4: kind "town": must be one of village, sight'],
  [`${HEADER}A,,village,60°51'`, `line 2: lat "60°51'": must be a number`],
  [`${HEADER}A,,village,6086`, 'line 2: lat "6086": must be from -90 to 90'],
  [`${HEADER}A,,village,60,86`, 'line 2: a value has no column'],
  [`${HEADER}"A,,village,60\nB,,village,61`, 'line 2: a quote is out of place'],
  ['name,kind\nA,village', 'line 1: the header lacks the columns: name_en, lat'],
  ['name,name_en,kind,lat,Lat\n', 'line 1: the column lat is there twice'],
  ['', 'line 1: the header lacks'],
  [Buffer.from(`${HEADER}Flåm,,village,60`, 'latin1'), 'line 2: the text is not UTF-8'],
])('names the file, line and cause of fault %#', (content, message) => {
  expect(() => read(content)).toThrow(`list.csv, ${message}`);
});
