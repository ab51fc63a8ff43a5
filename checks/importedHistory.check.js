import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { groupBy, uniqBy } from 'es-toolkit';
import iconv from 'iconv-lite';
import writeExcelFile from 'write-excel-file/node';
import { storedHistory } from '../server/tests/imports/storedHistory.js';
import { openArchive } from '../server/tests/imports/support.js';

const FOLDER = new URL('../../shared/data/history/', import.meta.url);
const skip = !existsSync(FOLDER) && 'the federations’ files are not in ../shared/data/history';

const STAMP = /^(\d{4})-(\d{2})-(\d{2})( \d{2}:\d{2})?(?::\d{2})?$/;
const rowsOf = (bytes) => parse(bytes, { relax_column_count: true, skip_records_with_error: true });
const european = (cell) => cell.replace(STAMP, '$3.$2.$1$4').replace(/^(\d+)\.(\d+)$/, '$1,$2');

function excelCell(cell) {
  if (STAMP.test(cell)) return { value: new Date(`${cell}Z`), format: 'dd/mm/yyyy hh:mm' };
  return /^-?\d+(\.\d+)?$/.test(cell) ? Number(cell) : cell || null;
}

const SAVINGS = {
  'as they come': (bytes) => bytes,
  'saved by a European Excel': (bytes) => {
    const rows = rowsOf(bytes).map((cells) => cells.map(european));
    return iconv.encode(stringify(rows, { delimiter: ';', record_delimiter: 'windows' }), 'windows-1252');
  },
  'saved as workbooks': (bytes) =>
    writeExcelFile(rowsOf(bytes).map((cells) => cells.map(excelCell))).toBuffer(),
};

for (const [saving, save] of Object.entries(SAVINGS)) {
  describe(`federations’ own files, ${saving}`, { skip }, () => {
    async function open(t) {
      const archive = await openArchive(t);
      const load = async (name, fields) =>
        archive.upload(await save(readFileSync(new URL(`${name}.csv`, FOLDER))), fields);
      return { ...archive, load, get: archive.admin.get };
    }

    test('forty years of USA Ultimate placings', async (t) => {
      const archive = await open(t);
      const { added, skipped } = await archive.load('usau-nationals-placings-1979-2019');
      assert.deepEqual([added.placings, skipped, (await archive.tournaments()).length], [2748, [], 77]);
      assert.equal((await archive.get(`/organizations/${archive.id}`)).series.length, 2);

      const medals = await archive.medals();
      const named = (name) => medals.filter((row) => row.name === name);
      const tally = (name) => named(name).map(({ gold, silver, bronze }) => [gold, silver, bronze]);
      assert.deepEqual([tally('FURY'), tally('DEATH OR GLORY')], [[[11, 3, 6]], [[6, 0, 4]]]);
      assert.deepEqual(
        named('Stanford')
          .map(({ division }) => division)
          .sort(),
        ['open', 'women'],
      );
      const { placings } = await archive.get(`/teams/${named('FURY')[0].teamId}`);
      assert.equal(placings.filter(({ place }) => place === 1).length, 11);
    });

    test('three years of rosters, and games listed from both sides', async (t) => {
      const archive = await open(t);
      for (const [date, rows] of Object.entries({ 2017: 420, 2018: 425, 2019: 417 })) {
        const { added } = await archive.load(`usau-mixed-${date}-rosters`, { tournament: 'Nationals', date });
        assert.equal(added.rosterEntries, rows);
      }
      const players = await archive.everyRow(`/players?organizationId=${archive.id}`, 'players');
      const [sazo, ...namesakes] = players.filter(({ name }) => name === 'Sazo Zowento');
      const { goals, assists, blocks } = (await archive.get(`/players/${sazo.playerId}`)).totals;
      assert.deepEqual([goals, assists, blocks, namesakes], [30, 6, 7, []]);
      const { rosters } = await storedHistory(archive.server.store.db, archive.id);
      const teamsByName = Object.values(groupBy(rosters, ({ name }) => name)).map((rows) =>
        uniqBy(rows, ({ teamId }) => teamId),
      );
      assert.equal(teamsByName.filter(({ length }) => length > 1).length, 27);

      // The 53rd game is listed as 0–0.
      const { added, skippedCounts } = await archive.load('usau-mixed-2019-games', {
        tournament: 'Nationals',
        date: '2019',
      });
      assert.deepEqual([added.games, added.teams, skippedCounts], [52, 0, { other_side: 52, unplayed: 2 }]);
    });

    test('a German season and its published tables', async (t) => {
      const archive = await open(t);
      const { skippedCounts } = await archive.load('dfv-2019-games', { tournament: 'DFV' });
      await archive.load('dfv-2019-tables', { tournament: 'DFV', date: '2019' });
      const [season, ...others] = await archive.tournaments();
      assert.deepEqual(
        [(await archive.gamesOf(season)).length, skippedCounts, others],
        [993, { unplayed: 2 }, []],
      );

      const { divisions } = await archive.get(`/tournaments/${season.id}/standings`);
      const rows = divisions.flatMap(({ pools }) => pools.flatMap((pool) => pool.rows));
      assert.deepEqual([divisions.length, rows.filter(({ published }) => published).length], [42, 582]);
    });

    test('European results with repeated rows', async (t) => {
      const archive = await open(t);
      const { added, skippedCounts } = await archive.load('euf-2019-games');
      assert.deepEqual([added.games, skippedCounts], [1402, { other_side: 9, repeated: 9 }]);
      assert.equal((await archive.tournaments()).length, 28);
    });

    test('Canadian spirit averages with final places', async (t) => {
      const archive = await open(t);
      await archive.load('cuc-2019-spirit', { tournament: 'CUC', date: '2019' });
      const [{ id }] = await archive.tournaments();
      const rows = await archive.everyRow(`/tournaments/${id}/team-stats`);
      assert.equal(rows.filter(({ place, spirit }) => place && spirit).length, 116);
      assert.ok(
        rows.some(({ name, place, spirit }) => name === 'Eclipse' && place === 1 && spirit === 12.29),
      );
    });

    test('Ultiorganizer’s six exports make one event, whichever list of games comes first', async (t) => {
      for (const order of [
        'games results teams players pools spirit',
        'players teams pools results spirit games',
      ]) {
        const archive = await open(t);
        for (const name of order.split(' '))
          await archive.load(`ultiorganizer/${name}`, { tournament: 'Autumn', date: '2025' });
        const [event, ...others] = await archive.tournaments();
        const games = await archive.gamesOf(event);
        assert.deepEqual([games.length, games.every(({ time }) => time), others], [48, true, []]);
        const [{ rows }] = (await archive.get(`/tournaments/${event.id}/spirit`)).divisions;
        assert.deepEqual(
          rows.map(({ sheets }) => sheets),
          Array(16).fill(6),
        );
      }
    });
  });
}
