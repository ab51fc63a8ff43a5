import { linkToScreen } from '../links.js';
import { html, useSetting } from './html.js';
import { Crest, Link } from './parts.js';
import { cellText, columnsFor, holdsWords } from '@ultimate-tracker/rules/tables/cells';

function Cell({ column, row }) {
  const setting = useSetting();
  const text = cellText(column, row, { ...setting, date: setting.dates.date });
  const href = linkToScreen(column.link?.(row, {}));
  if (!holdsWords(column)) return href ? html`<a href=${href}>${text}</a>` : text;
  const crest = column.crest?.(row) ?? (column.key === 'name' && 'logoUrl' in row && !row.playerId && row);
  const note = column.note?.(row);
  return html`<${Link} href=${href} class="name">
    ${crest && html`<${Crest} of=${crest} />`}
    <span>${text}${note && html`<small>${note}</small>`}</span>
  <//>`;
}

/**
 * A table from the columns that the screens and the files share. Here a column may also have `crest(row)` and
 * `note(row)`. The phone's columns and the laptop's are both sent, and the style sheet shows one set.
 */
export function Table({ columns: described, rows }) {
  const { t } = useSetting();
  const [narrow, wide] = ['narrow', 'wide'].map((medium) => columnsFor({ columns: described }, medium, rows));
  const columns = described.filter((column) => narrow.includes(column) || wide.includes(column));
  const subject = narrow.find((column) => column.kind === 'text');
  const classOf = (column) =>
    [holdsWords(column) && 'words', column === subject && 'subject', column.only && `only-${column.only}`]
      .filter(Boolean)
      .join(' ') || undefined;
  const heading = (column) =>
    html`<th scope="col" class=${classOf(column)}>
      <abbr title=${t(`${column.label}.long`)}>${t(`${column.label}.short`)}</abbr>
    </th>`;
  const cell = (row) => (column) =>
    html`<td class=${classOf(column)}><${Cell} column=${column} row=${row} /></td>`;
  return html`<div class="card table" tabindex="0">
      <table>
        <thead>
          <tr>
            ${columns.map(heading)}
          </tr>
        </thead>
        <tbody>
          ${rows.map(
            (row) =>
              html`<tr>
                ${columns.map(cell(row))}
              </tr>`,
          )}
        </tbody>
      </table>
    </div>
    ${columns.some(({ marked }) => marked) && rows.some(({ imported }) => imported) && html`<small>${t('history.importedNote')}</small>`}`;
}
