import { PLAYER_STATS } from '../figures.js';
import { knownTotals, recordText } from './phrases.js';

// The main figures of a page, as `[{label, value, detail?}]`, from its reply and `{t, ...figuresIn(language)}`.

export const playerFigures = (player, { t, whole, decimal }) =>
  PLAYER_STATS.map((stat) => ({
    label: t(`history.stat.${stat}`),
    value: whole(knownTotals(player)[stat]),
    detail: player.rates[stat] != null && t('history.player.perGame', { rate: decimal(player.rates[stat]) }),
  }));

export function teamFigures({ totals, placings }, { t, whole, decimal, percent }) {
  const hasGames = totals.games > 0;
  return [
    totals.tournaments > 0 && {
      label: t('history.noun.tournaments', { count: totals.tournaments }),
      value: whole(totals.tournaments),
    },
    hasGames && {
      label: t('history.columns.record.long'),
      value: recordText(totals),
      detail: t('history.team.won', { share: percent(totals.wins / totals.games) }),
    },
    !hasGames &&
      placings.length > 0 && {
        label: t('history.columns.bestPlace.long'),
        value: t('history.place', { count: Math.min(...placings.map(({ place }) => place)), ordinal: true }),
      },
    totals.spirit != null && {
      label: t('history.columns.spirit.short'),
      value: decimal(totals.spirit),
      detail: t('history.team.outOf20'),
    },
  ].filter(Boolean);
}

export const organizationFigures = ({ kind, counts, seasons }, { t, whole }) =>
  Object.entries({ seasons: seasons.length, ...counts })
    .filter(([name, count]) => count > 0 && (name !== 'teams' || kind === 'club'))
    .map(([name, count]) => ({ label: t(`history.noun.${name}`, { count }), value: whole(count) }));
