import { describeField } from '@ultimate-tracker/rules/gameText';
import { useTranslation } from 'react-i18next';
import { Callout, ListRow, RowGroup, Section, Text } from '../../../components';
import { BracketTrees } from '../../../components/tournament/BracketTrees';
import { matchupName } from '../../../helpers/manageForms.helper';
import { useDates } from '../../../hooks/useDates';

function GameChanges({ games, gameCount }) {
  const { t } = useTranslation();
  const dates = useDates();
  const slotOf = ({ day, time, field }) =>
    [day && dates.day(day), dates.clock(time), describeField(field, t)].filter(Boolean).join(' · ');
  const describe = ({ change, was, ...game }) =>
    t(`manage.effects.game.${change}`, {
      slot: slotOf(game),
      was: was && slotOf(was),
      matchup: was && matchupName(was, t),
    });

  return (
    <Section title={t('manage.effects.games', { count: gameCount })}>
      <RowGroup>
        {games.map((game) => (
          <ListRow key={game.id} title={matchupName(game, t)} subtitle={describe(game)} />
        ))}
      </RowGroup>
      {gameCount > games.length && (
        <Text variant="caption">{t('manage.effects.more', { count: gameCount - games.length })}</Text>
      )}
    </Section>
  );
}

function TableAfter({ pool }) {
  const { t } = useTranslation();
  return (
    <Section title={t('manage.effects.table', pool)}>
      <RowGroup>
        {pool.rows.map(({ teamId, rank, name, wins, losses, withdrawn }) => (
          <ListRow
            key={teamId}
            minHeight={44}
            title={`${rank}. ${name}`}
            value={withdrawn ? t('tournament.withdrawn') : `${wins}–${losses}`}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** What a change would do to the games, the team's tables and the bracket. */
export function Effects({ effects, timeZone }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { clashes, clashCount, newLastDay, teamId, pools = [], slots = [] } = effects;
  const clashLines = clashes.map(({ kind, game, otherGame }) =>
    t(`manage.clash.${kind}`, { game: matchupName(game, t), other: matchupName(otherGame, t) }),
  );

  return (
    <>
      <Callout>{t('manage.effects.notYet')}</Callout>
      {clashCount > 0 && (
        <Callout tone="warning">
          {[t('manage.effects.clashes', { count: clashCount }), ...clashLines].join('\n')}
        </Callout>
      )}
      {newLastDay && (
        <Callout tone="warning">{t('manage.effects.lastDay', { day: dates.day(newLastDay) })}</Callout>
      )}
      <GameChanges {...effects} />
      {pools
        .filter(({ rows }) => rows.some((row) => row.teamId === teamId))
        .map((pool) => (
          <TableAfter key={pool.id} pool={pool} />
        ))}
      {slots.length > 0 && (
        <Section title={t('manage.effects.bracket')}>
          <BracketTrees slots={slots} timeZone={timeZone} />
        </Section>
      )}
    </>
  );
}
