import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { playerLines } from '@ultimate-tracker/rules/stats';
import { useTranslation } from 'react-i18next';
import { Section, Table, Text } from '../../components';
import { teamsOf } from '../../helpers/sides.helper';

const STATS = ['goals', 'assists', 'blocks'];

const bestFirst = (a, b) =>
  b.goals + b.assists - (a.goals + a.assists) || b.blocks - a.blocks || a.name.localeCompare(b.name);

/** Each team's players with their figures, or before the first pull its roster. */
export function BoxScore({ game, state }) {
  const { t } = useTranslation();
  const started = state.status !== 'scheduled';
  const lines = playerLines(state);
  const statColumns = STATS.map((key) => ({ key, title: t(`game.box.${key}`), label: t(`stats.${key}`) }));
  const columns = [
    { key: 'number', title: '#', width: 28 },
    { key: 'name', title: t('game.box.player'), grow: true },
    ...(started ? statColumns : []),
  ];

  function rowsOf({ id, roster }) {
    if (!started) return roster;
    const playerOf = (playerId) => roster.find((player) => player.playerId === playerId);
    return lines
      .filter((line) => line.teamId === id)
      .map((line) => ({ name: t('game.unknownPlayer'), ...playerOf(line.playerId), ...line }))
      .sort(bestFirst);
  }

  return teamsOf(game).map((team) => {
    const rows = rowsOf(team);
    return (
      <Section key={team.id} title={team.name}>
        {rows.length > 0 ? (
          <Table
            columns={columns}
            rows={rows}
            keyOf={(row) => row.playerId}
            linkOf={(row) => row.rosterEntryId && { to: SCREEN.Player, params: { playerId: row.playerId } }}
          />
        ) : (
          <Text color="muted">{t(started ? 'game.box.nobody' : 'game.box.noRoster')}</Text>
        )}
      </Section>
    );
  });
}
