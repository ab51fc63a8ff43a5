import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { slotName } from '../helpers/bracketText.helper';
import { tournamentRead } from './useTournamentQuery';

/** Gives `captionOf(game)`: what a game is part of, such as "Mixed · Pool A" or "Semifinals · R2-1". */
export function useGameCaption({ id, divisions }, games = []) {
  const { t } = useTranslation();
  const { data: brackets = [] } = useQuery({
    ...tournamentRead(id, 'bracket'),
    enabled: games.some(({ stage }) => stage === 'bracket'),
  });
  const slotOfGame = new Map(brackets.flatMap(({ slots }) => slots.map((slot) => [slot.gameId, slot])));
  const poolNames = new Map(divisions.flatMap(({ pools }) => pools.map((pool) => [pool.id, pool.name])));

  return (game) => {
    const slot = slotOfGame.get(game.id);
    const stage = slot ? slotName(slot, t) : poolNames.get(game.poolId);
    return [divisions.length > 1 && game.divisionName, stage, game.label].filter(Boolean).join(' · ');
  };
}
