import { stripVTControlCharacters } from 'node:util';
import { InvalidArgumentError } from 'commander';
import { parse } from 'csv-parse/sync';
import { decodeBuffer } from 'encoding-sniffer';
import { detect } from 'jschardet';
import { SetupError } from '../platform/errors.js';
import { CHARITY_READERS, nameKey } from './charityInput.js';

/** @import { CharityFields } from '../features/charities/charities.js' */

/** @typedef {{ row: number, fields: CharityFields, logo?: string }} SheetRow */
/** @typedef {{ row: number, problem: string }} Mistake */
/** @typedef {keyof typeof HEADINGS} Column */

/** Each column's headings, in lower case and with letters only. */
const HEADINGS = {
  name: ['name', 'charity', 'charityname'],
  cause: ['cause', 'category'],
  description: ['description'],
  website: ['website', 'url', 'homepage'],
  registrationNumber: ['registrationnumber', 'registration', 'registrationno', 'charitynumber'],
  logo: ['logo', 'logofile', 'logopath'],
};
const COLUMNS = /** @type {Column[]} */ (Object.keys(HEADINGS));
/** @type {Column[]} */
const REQUIRED = ['name', 'cause', 'description'];
const DELIMITERS = [',', ';', '\t', '|'];

/** @param {string} heading */
const columnOf = (heading) =>
  COLUMNS.find((column) => HEADINGS[column].includes(heading.toLowerCase().replace(/[^a-z]/g, '')));

/**
 * Reads a CSV of charities. Rows are numbered as a spreadsheet shows them.
 * @param {Buffer} file
 * @returns {{ rows: SheetRow[], mistakes: Mistake[], unusedHeadings: string[] }}
 */
export function readCharitySheet(file) {
  const text = decodeBuffer(file, { defaultEncoding: String(detect(file).encoding) });
  const { records, headerAt } = findTable(stripVTControlCharacters(text));
  const header = records[headerAt];
  const columns = header.map(columnOf);
  const repeated = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeated) throw new SetupError(`Row ${headerAt + 1} has two columns for the ${repeated}.`);

  /** @type {SheetRow[]} */
  const rows = [];
  /** @type {Mistake[]} */
  const mistakes = [];
  /** @type {Map<string, number>} */
  const rowOfName = new Map();
  for (const [index, cells] of records.entries()) {
    if (index <= headerAt || !cells.some(Boolean) || String(cells) === String(header)) continue;
    const row = index + 1;
    const { fields, logo, problems } = readRow(cells, header);
    const earlier = fields.name && rowOfName.get(nameKey(fields.name));
    if (earlier) problems.push(`${fields.name} is already in row ${earlier}.`);
    else if (fields.name) rowOfName.set(nameKey(fields.name), row);
    mistakes.push(...problems.map((problem) => ({ row, problem })));
    if (!problems.length) rows.push({ row, logo, fields: /** @type {CharityFields} */ (fields) });
  }
  const unusedHeadings = header.filter((heading, index) => heading && !columns[index]);
  return { rows, mistakes, unusedHeadings };
}

/**
 * The delimiter is the one under which some row has known headings. Rows above it, such as
 * a title, are passed over.
 * @param {string} text
 */
function findTable(text) {
  for (const delimiter of DELIMITERS) {
    /** @type {string[][]} */
    const records = [];
    /** @type {unknown} */
    let failure;
    try {
      parse(text, {
        delimiter,
        record_delimiter: ['\r\n', '\n', '\r'],
        relax_column_count: true,
        relax_quotes: true,
        ltrim: true,
        on_record: (cells) => void records.push(cells.map((cell) => cell.trim())),
      });
    } catch (error) {
      failure = error;
    }
    const headerAt = records.findIndex(
      (cells) => new Set(cells.map(columnOf).filter(Boolean)).size > 1,
    );
    if (headerAt < 0) continue;
    const missing = REQUIRED.filter((column) => !records[headerAt].map(columnOf).includes(column));
    if (missing.length) throw new SetupError(`Row ${headerAt + 1} has no heading "${missing[0]}".`);
    if (failure) throw new SetupError(`Row ${records.length + 1}: a quote is never closed.`);
    return { records, headerAt };
  }
  throw new SetupError(`No row has the headings ${REQUIRED.join(', ')}. Is the file a CSV?`);
}

/**
 * @param {string[]} cells
 * @param {string[]} header
 */
function readRow(cells, header) {
  /** @type {Partial<CharityFields>} */
  const fields = {};
  const problems = [];
  let logo;
  if (cells.slice(header.findLastIndex(Boolean) + 1).some(Boolean)) {
    problems.push('It has more cells than there are headings. Put quotes around text with commas.');
    return { fields, logo, problems };
  }
  for (const [index, heading] of header.entries()) {
    const [column, text = ''] = [columnOf(heading), cells[index]];
    if (column === 'logo') logo = text || undefined;
    if (!column || column === 'logo') continue;
    try {
      Object.assign(fields, { [column]: CHARITY_READERS[column](text) });
    } catch (error) {
      if (!(error instanceof InvalidArgumentError)) throw error;
      problems.push(
        `${heading}${text && ` ${JSON.stringify(text.slice(0, 40))}`}: ${error.message}`,
      );
    }
  }
  return { fields, logo, problems };
}
