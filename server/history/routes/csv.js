import { setImmediate as nextTurn } from 'node:timers/promises';
import { sendCsv } from '../../http/csv.js';

export const CSV_LANGUAGES = ['en', 'es'];
const ROWS_A_TURN = 1000;

const HEADINGS = {
  action: ['Action', 'Acción'],
  assists: ['Assists', 'Asistencias'],
  assistsFrom: ['Assists received', 'Asistencias recibidas'],
  assistsTo: ['Assists given', 'Asistencias dadas'],
  at: ['When', 'Cuándo'],
  bestPlace: ['Best place', 'Mejor puesto'],
  blocks: ['Blocks', 'Bloqueos'],
  bronze: ['Bronze', 'Bronce'],
  country: ['Country', 'País'],
  date: ['Date', 'Fecha'],
  details: ['Details', 'Detalles'],
  division: ['Division', 'División'],
  divisionName: ['Division', 'División'],
  draws: ['Draws', 'Empates'],
  firstYear: ['First year', 'Primer año'],
  games: ['Games', 'Partidos'],
  gamesPlayed: ['Games played', 'Partidos jugados'],
  goals: ['Goals', 'Goles'],
  gold: ['Gold', 'Oro'],
  imported: ['Imported totals', 'Totales importados'],
  kind: ['Kind', 'Tipo'],
  lastYear: ['Last year', 'Último año'],
  losses: ['Losses', 'Derrotas'],
  medal: ['Medal', 'Medalla'],
  name: ['Name', 'Nombre'],
  number: ['Number', 'Número'],
  opponentName: ['Opponent', 'Rival'],
  place: ['Place', 'Puesto'],
  points: ['Points', 'Puntos'],
  pointsAgainst: ['Points against', 'Puntos en contra'],
  pointsFor: ['Points for', 'Puntos a favor'],
  rank: ['Rank', 'Posición'],
  record: ['Record', 'Récord'],
  result: ['Result', 'Resultado'],
  scoreA: ['Score A', 'Marcador A'],
  scoreB: ['Score B', 'Marcador B'],
  season: ['Season', 'Temporada'],
  silver: ['Silver', 'Plata'],
  spirit: ['Spirit', 'Espíritu'],
  startDate: ['Date', 'Fecha'],
  subjectName: ['Subject', 'Asunto'],
  teamAName: ['Team A', 'Equipo A'],
  teamBName: ['Team B', 'Equipo B'],
  teamName: ['Team', 'Equipo'],
  title: ['Award', 'Premio'],
  total: ['Total', 'Total'],
  tournamentName: ['Tournament', 'Torneo'],
  tournaments: ['Tournaments', 'Torneos'],
  userName: ['Who', 'Quién'],
  value: ['Value', 'Valor'],
  wins: ['Wins', 'Victorias'],
  year: ['Year', 'Año'],
};
const YES = ['yes', 'sí'];

/**
 * Sends a whole table, read a page at a time so that live scoring gets its turns.
 * `readPage({offset, limit})` gives `{rows, nextOffset}`.
 */
export async function sendTable(reply, { filename, columns, lang }, readPage) {
  const language = CSV_LANGUAGES.indexOf(lang);
  const cellOf = (value) => (value === true ? YES[language] : value === false ? null : value);
  const lines = [columns.map((column) => HEADINGS[column][language])];
  for (let offset = 0; offset !== null; await nextTurn()) {
    const { rows, nextOffset = null } = await readPage({ offset, limit: ROWS_A_TURN });
    for (const row of rows) lines.push(columns.map((column) => cellOf(row[column])));
    offset = nextOffset;
  }
  return sendCsv(reply, filename, lines);
}
