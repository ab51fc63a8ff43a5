const SIGNED_NUMBER = /^[+\-−]\d+([.,]\d+)?$/;
const UNKNOWN = '–';

/** A figure becomes a number that a spreadsheet can sum, and a name can never become a formula. */
function forSpreadsheet(shown) {
  const text = shown.replace(/\s+/g, ' ').trim();
  if (text === UNKNOWN) return '';
  if (SIGNED_NUMBER.test(text)) return text.replace('−', '-').replace('+', '');
  const inert = /^[=+\-@]/.test(text) ? `'${text}` : text;
  return inert.includes('"') ? `"${inert.replaceAll('"', '""')}"` : inert;
}

/** Each cell is its lines of text. A line under a name gets a column of its own, so every row stays one row. */
export function toTabbedText(rows) {
  const widths = rows[0].map((_, column) => Math.max(1, ...rows.map((cells) => cells[column].length)));
  const spread = (lines, column) => Array.from({ length: widths[column] }, (_, line) => lines[line] ?? '');
  return rows.map((cells) => cells.flatMap(spread).map(forSpreadsheet).join('\t')).join('\n');
}

function linesOf(node) {
  if (node.getAttribute('aria-hidden') === 'true') return [];
  if (node.getAttribute('role') === 'img') return [node.getAttribute('aria-label')];
  const holdsText = [...node.childNodes].some(({ nodeType }) => nodeType === Node.TEXT_NODE);
  return holdsText ? [node.textContent] : [...node.children].flatMap(linesOf);
}

/** Handles a web table's `copy` event: the selected rows go whole, one value to a cell. */
export function copyAsCells(event) {
  const isSelected = (node) => getSelection().containsNode(node, true);
  const cellsOf = (row) => [...row.cells];
  const rows = [...event.currentTarget.rows].map(cellsOf).filter((cells) => cells.some(isSelected));
  if (rows.flat().filter(isSelected).length < 2) return;
  event.preventDefault();
  event.clipboardData.setData('text/plain', toTabbedText(rows.map((cells) => cells.map(linesOf))));
}
