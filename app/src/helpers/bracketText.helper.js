const TITLE_ROUNDS = { 1: 'final', 2: 'semifinals', 4: 'quarterfinals' };

export const slotCode = ({ round, position }) => `R${round}-${position}`;

/** "Semifinals", "Round of 16", "Third-place game", "Places 5–8". */
export function roundName({ place, loserPlace }, t) {
  const games = loserPlace - place;
  if (place === 1) return t(`tournament.round.${TITLE_ROUNDS[games] ?? 'of'}`, { teams: games * 2 });
  if (games > 1) return t('tournament.round.places', { from: place, to: place + games * 2 - 1 });
  return t(place === 3 ? 'tournament.round.third' : 'tournament.round.place', { place });
}

export const slotName = (slot, t) => `${roundName(slot, t)} · ${slotCode(slot)}`;

/** Where a side comes from, for a source that is not a named team. */
export const sourceName = (source, t) =>
  t(`tournament.source.${source.kind}`, { pool: source.poolName, rank: source.rank, slot: slotCode(source) });

export const sideName = ({ team, bye, source }, t) =>
  team?.name ?? sourceName(bye ? { kind: 'bye' } : source, t);
