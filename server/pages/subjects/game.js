import { linkTo } from '../links.js';
import { hasScore, Scoreboard, sideName, SIDES, stateOf } from '../view/games.js';
import { html } from '../view/html.js';
import { Section } from '../view/parts.js';
import { Table } from '../view/table.js';
import { describeField, resultText, scoreText } from '@ultimate-tracker/rules/gameText';
import { replay } from '@ultimate-tracker/rules/replay';
import { column, PLAYER, text, toPlayer } from '@ultimate-tracker/rules/tables/columns';
import { dotted } from '@ultimate-tracker/rules/tables/phrases';

const teamsOf = (game) => [game.teamA, game.teamB].filter(Boolean);
const teamOf = (game, teamId) => teamsOf(game).find(({ id }) => id === teamId);

function situationOf(game, state, t) {
  if (game.needsReview) return t('game.reviewHelp');
  if (game.status === 'final') return html`<b>${resultText(game, state, t)}</b>`;
  const holder = teamOf(game, game.possession);
  const rule = game.ratio ? t(`game.ratio.${game.ratio}`) : t('game.gameTo', { cap: state.playTo });
  return html`${holder && html`<b class="holder">${t('game.hasDisc', { team: holder.name })}</b>`}<small
      >${rule}</small
    >`;
}

function pointColumns(game, t) {
  const players = new Map(teamsOf(game).flatMap(({ roster }) => roster.map((one) => [one.playerId, one])));
  const nameOf = (playerId) => players.get(playerId)?.name ?? t('game.unknownPlayer');
  const scorer = text('scorer', {
    label: 'pages.scorer',
    value: ({ scorerId }) => (scorerId ? nameOf(scorerId) : t('game.unknownScorer')),
    link: ({ scorerId }) => toPlayer(players.get(scorerId) ?? {}),
    crest: ({ teamId }) => teamOf(game, teamId),
    note: ({ teamId, assistId }) =>
      dotted(teamOf(game, teamId)?.name, assistId && t('game.log.assist', { player: nameOf(assistId) })),
  });
  const value = ({ scoreA, scoreB }) => `${scoreA}–${scoreB}`;
  return [scorer, column('score', 'score', { label: 'pages.score', value })];
}

const ROSTER_COLUMNS = [column('number', 'score', { optional: true }), PLAYER];

const rosters = (game) =>
  teamsOf(game)
    .filter(({ roster }) => roster.length > 0)
    .map(
      ({ name, roster }) =>
        html`<${Section} title=${name}><${Table} columns=${ROSTER_COLUMNS} rows=${roster} /><//>`,
    );

function scoresheet(game, state, t) {
  if (game.status === 'scheduled') return rosters(game);
  if (state.points.length === 0 || game.cancelled || game.outcome === 'forfeit') return null;
  const last = state.points.at(-1);
  const isOverruled = last.scoreA !== state.scoreA || last.scoreB !== state.scoreB;
  return html`<${Section} title=${t('game.log.title')}>
    ${isOverruled && html`<small>${t('game.overruled')}</small>`}
    <${Table} columns=${pointColumns(game, t)} rows=${state.points.toReversed()} />
  <//>`;
}

export async function gamePage({ read, t, dates }, path) {
  const record = await read(path);
  const { events } = await read(`${path}/events`, { afterSeq: 0 });
  const state = replay(events, record);
  // The log was read second, so it is never behind the record.
  const game = { ...record, ...state };

  const [nameA, nameB] = SIDES.map((side) => sideName(game, side, t));
  const heading = `${nameA} ${t('game.versus')} ${nameB}`;
  const status = t(stateOf(game).label);
  const whenAndWhere = dotted(dates.date(game.day), dates.clock(game.time), describeField(game.field, t));
  const situation = situationOf(game, state, t);
  return {
    id: game.id,
    title: hasScore(game) ? `${nameA} ${game.scoreA}–${game.scoreB} ${nameB}` : heading,
    description: dotted(status, game.tournamentName, game.divisionName, game.label, whenAndWhere),
    card: {
      heading: game.tournamentName,
      caption: dotted(status, game.divisionName, game.label, whenAndWhere),
      rows: SIDES.map((side) => ({ name: sideName(game, side, t), value: scoreText(game, side, t) })),
    },
    heading,
    subheading: dotted(game.divisionName, game.label),
    body: html`<${Scoreboard} game=${game} situation=${situation} />
      <a class="card row" href=${linkTo('tournament', game.tournamentId)}>
        <b>${game.tournamentName}</b><small>${whenAndWhere}</small>
      </a>
      ${scoresheet(game, state, t)}`,
  };
}
