const REASONS = {
  cut_short: () => 'The file ends in the middle of this row.',
  extra_cells: () => 'It has more cells than the header. A name with a separator in it needs quotes.',
  not_data: () => 'It is a heading, a note or a total.',
  no_team: () => 'A team is missing.',
  no_player: () => 'The player is missing.',
  no_award: () => 'The award is missing.',
  no_pool: () => 'The pool is missing.',
  no_spirit: () => 'A spirit score is missing.',
  no_game: () => 'The game that it rates is not in the archive.',
  same_player: (value) => `Row ${value} already lists this player in this team.`,
  no_place: () => 'The place is missing.',
  no_tournament: () => 'The tournament is missing.',
  no_date: () => 'The date is missing.',
  name_too_long: (value) => `“${value}…” is too long for a name.`,
  placeholder: (value) => `“${value}” is not a name.`,
  nobody: (value) => `“${value}” is taken as nobody.`,
  by_admin: () => 'It was left out by choice.',
  disputed: () => 'It disagrees with itself or with another row: see the doubts.',
  garbled: () => 'A name has letters that are not in the file’s encoding.',
  bye: () => 'It is a bye.',
  same_team: (value) => `“${value}” is on both sides.`,
  unplayed: () => 'The game was not played: its score is blank or 0–0.',
  bad_score: (value) => `“${value}” is not a score.`,
  bad_place: (value) => `“${value}” is not a place.`,
  bad_date: (value) => `“${value}” is not a date.`,
  bad_spirit: (value) => `“${value}” is not a spirit score: each category is from 0 to 4, of 20 in all.`,
  repeated: (value) => `It repeats row ${value}.`,
  other_side: (value) => `It is the game in row ${value}, listed from the other side.`,
  contradicts: (value) => `Row ${value} gives this team another place.`,
  already_there: () => 'It is already in the archive.',
  differs: () => 'The archive already has a different value, which is kept.',
  scored_in_app: () => 'This game is kept in the app, and an import never overwrites it.',
  no_name: (value) => `“${value}” is not a name and was left out. The rest of the row is used.`,
  unread_table: (value) => `The table “${value}” that starts here could not be read, and is left out.`,
  summed: () =>
    'Its game is not in the archive, or not for certain, so this team’s lines are added up as totals.',
  bad_value: (value) => `“${value}” could not be read and was left out. The rest of the row is used.`,
};

const LONGEST_VALUE = 60;

/** Thrown by a row's reader. It is no Error, since a file can skip every row and stack traces are slow. */
export class Skip {
  constructor(code, value, more) {
    Object.assign(this, { code, value, more });
  }
}

/** Names a row across the tables of a file. */
export const rowKey = ({ table, row }) => `${table}:${row}`;

/** Collects rows with what is wrong with them, as `{sheet, table, row, code, value, reason}`. */
export function createRowLog() {
  const rows = [];
  return {
    add({ sheet, table, row }, code, cause, more) {
      const value = cause === undefined ? undefined : String(cause).slice(0, LONGEST_VALUE);
      rows.push({ sheet, table, row, code, value, reason: REASONS[code](value), ...more });
    },
    sorted: () => rows.sort((a, b) => a.sheet - b.sheet || a.row - b.row),
  };
}
