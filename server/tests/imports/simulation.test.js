import { countBy, uniq } from 'es-toolkit';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRandom } from '../../sample/random.js';
import { writeSources } from './simulation/sources.js';
import { inventHistory } from './simulation/truth.js';
import { openBareArchive } from './support.js';

const FIRST = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 15);
const MOST_ROUNDS_OF_ANSWERS = 4;

const plain = (name) => name.toLowerCase();
const divisionOf = ({ type, division }) => (/m[aá]ster/i.test(division) ? 'masters' : type);

/** The true team that a written name means in a division. */
const teamCalled = (history, division, name) =>
  history.teams[division]?.find(({ names }) => names.some((each) => plain(name).endsWith(plain(each))));

/** What an admin who knows the past answers. A doubt that the past gives no cause for fails the test. */
function answerTo(doubt, source, history, stored) {
  const { kind, key, name, choices } = doubt;
  const pick = (isRight) => choices.find((choice) => choice.name && isRight(choice))?.value ?? 'new';
  if (kind === 'encoding') return choices.find(({ value }) => value === source.encoding).value;
  if (kind === 'differs') return source.hasSlip ? 'keep' : 'replace';
  if (kind === 'split') return 'split';
  if (kind === 'column') return pick((choice) => !/^[a-z-]+,/.test(choice.detail));
  if (kind === 'team') {
    const division = key.includes('/masters') ? 'masters' : doubt.type;
    const isInDivision = ({ value }) =>
      stored.entries.every((entry) => entry.teamId !== value || divisionOf(entry) === division);
    const truth = teamCalled(history, division, name);
    return pick((choice) => isInDivision(choice) && teamCalled(history, division, choice.name) === truth);
  }
  if (kind === 'player') {
    const [{ sheet, table, row }] = doubt.rows;
    const number = Number(
      source.sheets[sheet].data[row - 1][source.tables.find((each) => each.key === table).columns.number],
    );
    return pick((choice) => choice.number === number);
  }
  return assert.fail(`Asked without cause: ${doubt.question}`);
}

/** Previews, answers and imports one file. Gives `answered`, `doubted` or `clean`. */
async function importSource(archive, source, history, steps) {
  const decisions = {};
  const run = (dryRun) => archive.run(source.bytes, { ...source.fields, decisions, dryRun });
  const stored = await archive.stored();
  for (let round = 0; round < MOST_ROUNDS_OF_ANSWERS; round += 1) {
    const { doubts, sheets: tables } = await run(true).catch((error) => {
      if (error.extra?.doubts?.some(({ kind }) => kind === 'encoding') && !decisions.encoding)
        return error.extra;
      throw error;
    });
    // Names in the wrong encoding make nonsense of the other questions.
    const asked =
      doubts.some(({ kind }) => kind === 'encoding') && !decisions.encoding
        ? doubts.filter(({ kind }) => kind === 'encoding')
        : doubts;
    const wrong = asked.filter(
      (doubt) =>
        doubt.chosen !== (decisions[doubt.key] = answerTo(doubt, { ...source, tables }, history, stored)),
    );
    for (const doubt of asked) steps.push(`  ${doubt.question} [${doubt.chosen}] → ${decisions[doubt.key]}`);
    source.wasAnswered ||= wrong.length > 0;
    if (wrong.length > 0 || asked !== doubts) continue;
    const { added, skippedCounts } = await run(false);
    steps.push(`  ${JSON.stringify({ added, skippedCounts })}`);
    return source.wasAnswered ? 'answered' : doubts.length > 0 ? 'doubted' : 'clean';
  }
  return assert.fail('The questions never end');
}

const gameLine = (year, [idA, scoreA], [idB, scoreB], winner, stage) =>
  `${year} ${[`${idA} ${scoreA}`, `${idB} ${scoreB}`].sort().join(' v ')}, won by ${winner}, ${stage}`;

function factsOfTruth({ contests, rosters, events }, isByGame) {
  const lineOf = (year, { teamA, teamB, scoreA, scoreB, winner, pool }) =>
    gameLine(year, [teamA.id, scoreA], [teamB.id, scoreB], winner.id, pool ?? 'playoff');
  const listed = rosters.filter(({ lines }) => !isByGame || lines.length > 0);
  return {
    tournaments: events.length,
    divisions: contests.length,
    teams: uniq(contests.flatMap(({ teams }) => teams.map(({ id }) => id))).sort(),
    places: contests
      .flatMap(({ event, places }) =>
        places.map(
          ({ team, place }) => `${event.year} ${team.id} ${place} as ${plain(team.nameIn(event.year))}`,
        ),
      )
      .sort(),
    games: contests.flatMap(({ event, games }) => games.map((game) => lineOf(event.year, game))).sort(),
    players: uniq(listed.map(({ player }) => player))
      .map(({ name, number }) => `${name} ${number}`)
      .sort(),
    figures: listed
      .flatMap(({ player, team, contest: { event }, lines, goals, assists }) =>
        isByGame
          ? lines.map(
              (line) =>
                `${player.number} ${team.id} ${line.goals}+${line.assists} in ${lineOf(event.year, line.game)}`,
            )
          : `${player.number} ${team.id} ${goals}+${assists} in ${event.year}`,
      )
      .sort(),
  };
}

function factsStored({ entries, games, rosters, lines }, history) {
  const truthOf = (entry) => teamCalled(history, divisionOf(entry), entry.name);
  const ids = new Map(entries.map((entry) => [entry.teamId, truthOf(entry)?.id ?? entry.name]));
  const lineOf = ({ year, teamAId, teamBId, scoreA, scoreB, winnerId, pool }) =>
    gameLine(
      year,
      [ids.get(teamAId), scoreA],
      [ids.get(teamBId), scoreB],
      ids.get(winnerId),
      pool?.at(-1) ?? 'playoff',
    );
  const numberOf = new Map(rosters.map(({ playerId, number }) => [playerId, number]));
  const nicknameOf = (entry) => plain(entry.name.split(' ').at(-1));
  return {
    tournaments: uniq(entries.map(({ tournamentId }) => tournamentId)).length,
    divisions: uniq(entries.map(({ divisionId }) => divisionId)).length,
    teams: [...ids.values()].sort(),
    places: entries
      .map((entry) => `${entry.year} ${ids.get(entry.teamId)} ${entry.place} as ${nicknameOf(entry)}`)
      .sort(),
    games: games.map(lineOf).sort(),
    players: [
      ...new Map(rosters.map(({ playerId, name, number }) => [playerId, `${name} ${number}`])).values(),
    ].sort(),
    figures: [
      ...lines.map(
        (line) =>
          `${numberOf.get(line.playerId)} ${ids.get(line.teamId)} ${line.goals}+${line.assists} in ${lineOf(games.find(({ id }) => id === line.gameId))}`,
      ),
      ...rosters
        .filter(({ importedGoals }) => importedGoals !== null)
        .map(
          (row) =>
            `${numberOf.get(row.playerId)} ${ids.get(row.teamId)} ${row.importedGoals}+${row.importedAssists} in ${row.year}`,
        ),
    ].sort(),
  };
}

async function simulate(seed) {
  const random = createRandom(seed);
  const history = inventHistory(random);
  const sources = await writeSources(random, history);
  const archive = await openBareArchive();
  const [steps, outcomes] = [[], []];
  try {
    for (const source of sources) {
      const rows = source.sheets.flatMap(({ sheet, data }) => [
        ...(sheet ? [`[${sheet}]`] : []),
        ...data.map((cells) => cells.join('|')),
      ]);
      steps.push(
        `${source.title} ${JSON.stringify(source.fields)} ${source.encoding ?? 'xlsx'}`,
        ...rows.map((row) => `    ${row}`),
      );
      outcomes.push(await importSource(archive, source, history, steps));
    }
    const stored = await archive.stored();
    assert.deepEqual(factsStored(stored, history), factsOfTruth(history, sources.at(-1).isByGame));
    return outcomes;
  } catch (error) {
    throw new Error(`Seed ${seed}:\n${steps.join('\n')}\n${error.message}`, { cause: error });
  } finally {
    await archive.close();
  }
}

test('a history written down in any mix of layouts, spellings and languages is stored as it was', async (t) => {
  const outcomes = [];
  for (let seed = FIRST; seed < FIRST + SEEDS; seed += 1) {
    await t.test(`seed ${seed}`, async () => outcomes.push(...(await simulate(seed))));
  }
  const { clean = 0, doubted = 0, answered = 0 } = countBy(outcomes, (outcome) => outcome);
  t.diagnostic(
    `Of ${outcomes.length} files, ${clean} raised no doubt, ${doubted} were right by default and ${answered} needed an answer`,
  );
});
