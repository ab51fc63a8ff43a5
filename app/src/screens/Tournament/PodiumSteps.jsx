import { Box, Card, Tappable, TeamLogo, Text } from '../../components';
import { linkToTeam } from './tableColumns';

const STEPS = [
  { place: 2, color: 'silver', height: 56 },
  { place: 1, color: 'gold', height: 80 },
  { place: 3, color: 'bronze', height: 40 },
];

export const PODIUM_PLACES = STEPS.length;

/** A step holds every team that shares its place. */
export function PodiumSteps({ rows }) {
  return (
    <Card flexDirection="row" alignItems="flex-end" gap="s">
      {STEPS.map(({ place, color, height }) => {
        const teams = rows.filter((row) => row.place === place);
        return (
          <Box key={place} flex={1} gap="s">
            {teams.map((team) => (
              <Tappable
                key={team.teamId}
                label={`${place}. ${team.name}`}
                {...linkToTeam(team)}
                alignItems="center"
                gap="xs"
              >
                <TeamLogo team={team} size={place === 1 ? 64 : 44} />
                <Text variant="label" textAlign="center" numberOfLines={3}>
                  {team.name}
                </Text>
              </Tappable>
            ))}
            {teams.length > 0 && (
              <Box minHeight={height} bg={color} borderRadius="s" alignItems="center" justifyContent="center">
                <Text variant="title" color="onSky">
                  {place}
                </Text>
              </Box>
            )}
          </Box>
        );
      })}
    </Card>
  );
}
