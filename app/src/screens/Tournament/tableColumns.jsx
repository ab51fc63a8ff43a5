import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { Box, TeamLogo, Text } from '../../components';

/** The name column of a table: a logo, a name, and a line of small print if there is one. */
export function NameCell({ team, name = team.name, note }) {
  return (
    <Box flexDirection="row" alignItems="center" gap="s">
      <TeamLogo team={team} size={28} />
      <Box flex={1}>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        {note ? <Text variant="caption">{note}</Text> : null}
      </Box>
    </Box>
  );
}

/** A column under a short heading, which a screen reader says in full. */
export const figureColumn = (t, key, more) => ({
  key,
  title: t(`tournament.column.${key}.short`),
  label: t(`tournament.column.${key}.long`),
  width: 32,
  ...more,
});

export const teamColumn = (t, noteOf) => ({
  key: 'name',
  title: t('tournament.column.team'),
  grow: true,
  render: (row) => <NameCell team={row} note={noteOf?.(row)} />,
});

/** Spells out the short headings of a table. */
export function ColumnKey({ columns }) {
  const abbreviated = columns.filter(({ key, label, wideOnly }) => label && !wideOnly && key !== 'rank');
  return (
    <Text variant="caption">{abbreviated.map(({ title, label }) => `${title}: ${label}`).join(' · ')}</Text>
  );
}

export const linkToTeam = ({ teamId }) => ({ to: SCREEN.Team, params: { teamId } });
