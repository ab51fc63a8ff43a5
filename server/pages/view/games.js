import { linkTo } from '../links.js';
import { html, useSetting } from './html.js';
import { Crest, Link, Tag } from './parts.js';
import { describeField, describeSource, gameState, scoreText } from '@ultimate-tracker/rules/gameText';

export const SIDES = ['A', 'B'];

export const sideName = (game, side, t) =>
  game[`team${side}`]?.name ?? describeSource(game[`source${side}`], t);

/** Whether there are two numbers to show, and not a time, a forfeit or a bare winner. */
export const hasScore = ({ status, cancelled, outcome }) =>
  status !== 'scheduled' && !cancelled && !['forfeit', 'unscored'].includes(outcome);

export const stateOf = (game) => gameState(game) ?? { label: 'enums.gameStatus.scheduled' };

const hasLost = (game, side) => game.winnerId != null && game.winnerId !== game[`team${side}Id`];

export function GameCard({ game, caption, showDate }) {
  const { t, dates } = useSetting();
  const state = gameState(game);
  const [time, day] = [dates.clock(game.time), dates.monthDay(game.day)];
  const side = (letter) =>
    html`<span class="side ${hasLost(game, letter) ? 'lost' : ''}">
      <${Crest} of=${game[`team${letter}`] ?? undefined} />
      <span>${sideName(game, letter, t)}</span>
      <b>${scoreText(game, letter, t)}</b>
    </span>`;
  return html`<a class="card game" href=${linkTo('game', game.id)}>
    <span class="when">
      <b>${time || day}</b>
      ${showDate && time && html`<small>${day}</small>`}
      <small>${describeField(game.field, t)}</small>
    </span>
    <span class="sides">
      ${
        (caption || state) &&
        html`<span class="caption">
          <small>${caption}</small>
          ${state && html`<${Tag} tone=${state.tone}>${t(state.label)}<//>`}
        </span>`
      }
      ${SIDES.map(side)}
    </span>
  </a>`;
}

export function Scoreboard({ game, situation }) {
  const { t, dates } = useSetting();
  const { tone, label } = stateOf(game);
  const team = (side) =>
    html`<${Link} href=${linkTo('team', game[`team${side}Id`])} class="team">
      <${Crest} of=${game[`team${side}`] ?? undefined} size=${56} />
      ${sideName(game, side, t)}
    <//>`;
  const figures = hasScore(game)
    ? html`<b class="score">${game.scoreA}<small>–</small>${game.scoreB}</b>`
    : html`<b>${(game.status === 'scheduled' && dates.clock(game.time)) || t('game.versus')}</b>`;
  return html`<div class="scoreboard">
    <div>
      ${team('A')}
      <div class="middle">${figures}<${Tag} tone=${tone}>${t(label)}<//></div>
      ${team('B')}
    </div>
    <p>${situation}</p>
  </div>`;
}
