import { html } from '../view/html.js';
import { Banner, Section } from '../view/parts.js';
import { Table } from '../view/table.js';
import { readLines, readTable } from './readTable.js';
import { dotted } from '@ultimate-tracker/rules/tables/phrases';

const EXCERPT_ROWS = 5;
const MOST_POOLS = 2;
const NARROWS_NOTHING = /^(tab|lang|utm_.*|.*clid|igsh.*)$/;

async function excerpt(visit, id, [name, { table, filters, only = () => true, draw }]) {
  if (draw) return draw(MOST_POOLS);
  const rows = (await readLines(visit, table, id, filters)).rows.filter(only).slice(0, EXCERPT_ROWS);
  if (rows.length === 0) return null;
  return html`<${Section} title=${visit.t(table.title)} seeAll="?tab=${name}">
    <${Table} columns=${table.columns} rows=${rows} />
  <//>`;
}

/**
 * The page of a team, a player or an organization. `lines` go under its name. `tabs` maps each tab's name to
 * `{table, filters?, only?}` or to `{draw(mostTables?)}`, and the overview shows the top of those named in `excerpts`.
 */
export async function recordPage(visit, record, { lines, figures, tabs, excerpts, notes = [] }) {
  const { t, query } = visit;
  const { id, name } = record;
  // The app narrows a table by its link. Until it does, the whole table would pass for the narrowed one.
  const isNarrowed = !Object.keys(query).every((key) => NARROWS_NOTHING.test(key));
  const tab = Object.hasOwn(tabs, query.tab) && !isNarrowed ? query.tab : 'overview';
  const shownLines = lines.filter((line) => line?.text);
  const caption = dotted(...shownLines.slice(0, 2).map(({ text }) => text));

  async function overview() {
    const shown = Object.entries(tabs).filter(([one]) => excerpts.includes(one));
    return html`<${Banner} subject=${record} lines=${shownLines} figures=${figures} />
      ${notes.filter(Boolean).map((note) => html`<small>${note}</small>`)}
      ${await Promise.all(shown.map((one) => excerpt(visit, id, one)))}`;
  }

  const table = () => tabs[tab].draw?.() ?? readTable(visit, tabs[tab].table, id, tabs[tab]);

  return {
    id,
    title: name,
    description: dotted(...figures.map(({ label, value }) => `${label}: ${value}`), caption),
    card: { heading: name, caption, figures },
    unlisted: record.hidden,
    heading: name,
    tabs: ['overview', ...Object.keys(tabs)].map((one) => ({ name: one, label: t(`history.tabs.${one}`) })),
    tab,
    body: await (tab === 'overview' ? overview() : table()),
  };
}
