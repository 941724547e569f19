import { unparse } from "papaparse";

/** Tells Excel that the file is UTF-8. */
const BYTE_ORDER_MARK = "\uFEFF";
/** Cells that a spreadsheet would read as a formula, a number, a date or a boolean. */
const NON_TEXT_CELL = /^[\s=+\-@\d＝＋－＠]|^[(.$€£]\d|^(true|false)$|^[a-z]{3,9}[ -]\d+$/i;

/** Prefixes an apostrophe where a spreadsheet would otherwise evaluate or convert `text`. */
export function toTextCell(text: string): string {
  return NON_TEXT_CELL.test(text) ? `'${text}` : text;
}

export function createCsv(rows: string[][]): string {
  return BYTE_ORDER_MARK + unparse(rows, { quotes: true });
}
