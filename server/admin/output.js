import { stringify } from 'csv-stringify/sync';

/** @typedef {(string | number)[]} Row */

/**
 * Aligned columns, with numbers to the right. Control characters never reach the terminal.
 * @param {string[]} headings
 * @param {Row[]} rows
 */
export function printTable(headings, rows) {
  const lines = [headings, ...rows].map((row) =>
    row.map((cell) => String(cell).replace(/\p{Cc}+/gu, ' ')),
  );
  const columns = headings.map((_, column) => ({
    width: lines.reduce((widest, cells) => Math.max(widest, cells[column].length), 0),
    numeric: rows.some((row) => typeof row[column] === 'number'),
  }));
  for (const cells of lines) {
    const padded = columns.map(({ width, numeric }, column) =>
      numeric ? cells[column].padStart(width) : cells[column].padEnd(width),
    );
    console.log(padded.join('  ').trimEnd());
  }
}

/**
 * A spreadsheet reads the text as text, never as a formula, and as UTF-8 thanks to the byte order
 * mark. Some split cells on semicolons and tabs too, so text that holds one is quoted.
 * @param {string[]} headings
 * @param {Row[]} rows
 */
export function printCsv(headings, rows) {
  const text = stringify(rows, {
    bom: true,
    escape_formulas: true,
    quoted_match: /[;\t]/,
    record_delimiter: 'windows',
    header: true,
    columns: headings,
  });
  process.stdout.write(text);
}
