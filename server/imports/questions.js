const rowsIn = ({ rows }) =>
  rows.length === 0
    ? ''
    : ` (row${rows.length > 1 ? 's' : ''} ${[...new Set(rows.map(({ row }) => row))].join(', ')})`;

/** Each kind of doubt in words, for the command line and for programs. The app has its own, translated. */
const QUESTIONS = {
  encoding: ({ name, detail }) =>
    `The file is not Unicode. In the encoding ${name} its names read: ${detail}`,
  header: ({ name, holds }) => `There is no header row. The cells look like ${holds} (${name})`,
  column: ({ name, field }) => `More than one column could give ${field}: ${name}`,
  spiritRank: ({ name }) =>
    `The column “${name}” follows the spirit scores, so it may not give the final places`,
  heading: ({ name }) => `What do these headings or tabs name: ${name}`,
  blanks: ({ name }) => `Some cells under “${name}” are blank, and may mean the value above`,
  typedName: ({ name, detail }) => `You named “${name}”, but the file has the column ${detail}`,
  scoreDates: ({ name }) => `A spreadsheet has turned scores into dates, such as ${name}`,
  verdict: ({ name, detail }) => `The score is ${name}, but the row says that ${detail} won`,
  noScores: ({ name }) => `Most of these games have no score. The columns are ${name}`,
  split: ({ name, detail }) => `“${name}” could be one team, or be split into ${detail}`,
  champions: ({ name, detail }) => `${detail} has more than one champion: ${name}`,
  date: ({ name, detail }) => `The date ${name} is outside the event’s days, ${detail}`,
  edition: ({ name, detail }) => `The file’s days are far from those of ${name}, ${detail}`,
  division: ({ name }) => `Who plays in “${name}”`,
  sameDivision: ({ name, detail }) => `The division “${name}” has the teams of “${detail}”`,
  placedTwice: ({ name, detail }) => `${name} has a place in more than one division: ${detail}`,
  places: ({ name, detail }) => `${name} has more than one place: ${detail}`,
  finals: ({ name }) => `More than one game is called “${name}”`,
  final: ({ name, detail }) => `${name} is the champion, but did not win the final, ${detail}`,
  rematch: ({ name, detail }) => `${name} is also given as ${detail}`,
  notATeam: ({ name }) => `“${name}” may not be a team: it is a person’s name, or the only name in its row`,
  team: ({ name, choices }) =>
    `The team “${name}” may be ${choices.flatMap((choice) => choice.name ?? []).join(' or ')}`,
  player: ({ name, team }) =>
    `The player “${name}”${team ? ` of ${team}` : ''} may be one that is already known`,
  differs: ({ name, detail, stored }) => `${name}: the file has ${detail}, and the archive ${stored}`,
};

export const describeDoubts = (doubts) =>
  doubts.map((doubt) => ({ ...doubt, question: `${QUESTIONS[doubt.kind](doubt)}${rowsIn(doubt)}.` }));

/** How to answer a doubt, such as `champions:0:4 = editions | shared`. */
export const describeChoices = ({ key, choices }) =>
  `[${key} = ${choices.map(({ value, name }) => (name && name !== value ? `${value} (${name})` : value)).join(' | ')}]`;
