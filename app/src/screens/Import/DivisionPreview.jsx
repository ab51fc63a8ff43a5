import { useTranslation } from 'react-i18next';
import { Box, Callout, Medal, Pill, Tag, Tappable, Text } from '../../components';
import { useIsWide } from '../../hooks/useLayout';
import { sizes } from '../../theme';
import { useReview } from './review';
import { SourceCells } from './SourceCells';

const MEDALS = ['gold', 'silver', 'bronze'];
const FIGURES = ['goals', 'assists', 'blocks', 'played'];
const STATUS_TONES = {
  already_there: 'neutral',
  differs: 'warning',
  replaced: 'success',
  scored_in_app: 'neutral',
  disputed: 'warning',
  stored: 'neutral',
};

/** A line of the history, with the cells that it came from beside it, or on a phone under it. */
function Line({ source, status, children }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <Box flexDirection={isWide ? 'row' : 'column'} columnGap="xl" borderTopWidth={1} borderColor="line">
      <Box
        flex={isWide ? 1 : undefined}
        flexDirection="row"
        alignItems="center"
        gap="s"
        minHeight={sizes.target}
      >
        {children}
        {status in STATUS_TONES && <Tag tone={STATUS_TONES[status]} label={t(`import.line.${status}`)} />}
      </Box>
      <Box flex={isWide ? 1 : undefined} justifyContent="center">
        {source && <SourceCells source={source} />}
      </Box>
    </Box>
  );
}

function Placing({ team: { key, name, place, status, source } }) {
  const { pointName } = useReview();
  const Name = key ? Tappable : Box;
  return (
    <Line source={source} status={status}>
      <Medal medal={MEDALS[place - 1]} size={24} />
      <Name
        flex={1}
        minHeight={sizes.target}
        justifyContent="center"
        onPress={() => pointName({ key, kind: 'team', name })}
      >
        <Text weight="semibold" color={key ? 'accent' : 'ink'}>
          {name}
        </Text>
      </Name>
    </Line>
  );
}

function Game({ game: { teamA, teamB, scoreA, scoreB, winner, isForfeit, label, status, source } }) {
  const { t } = useTranslation();
  const markOf = (side) => t(`import.mark.${winner === side ? 'win' : isForfeit ? 'forfeit' : 'loss'}`);
  const score = scoreA === null ? `${markOf('A')}–${markOf('B')}` : `${scoreA}–${scoreB}`;
  const side = (name, letter) => <Text weight={winner === letter ? 'bold' : 'regular'}>{name}</Text>;
  return (
    <Line source={source} status={status}>
      <Box flex={1} py="xs">
        <Text>
          {side(teamA, 'A')}{' '}
          <Text variant="figure" color="accent">
            {score}
          </Text>{' '}
          {side(teamB, 'B')}
        </Text>
        {label ? <Text variant="caption">{label}</Text> : null}
      </Box>
    </Line>
  );
}

function Player({ player }) {
  const { t } = useTranslation();
  const { key, name, team, opponent, source } = player;
  const { pointName } = useReview();
  const figures = FIGURES.filter((figure) => player[figure] !== null).map(
    (figure) => `${t(`import.field.${figure}`)} ${player[figure]}`,
  );
  return (
    <Line source={source}>
      <Tappable flex={1} py="xs" onPress={() => pointName({ key, kind: 'player', name })}>
        <Text weight="semibold" color="accent">
          {name}
        </Text>
        <Text variant="caption">{[opponent ? `${team} – ${opponent}` : team, ...figures].join(' · ')}</Text>
      </Tappable>
    </Line>
  );
}

/** One division as it will stand: its podium, its other teams, and its first games and players. */
export function DivisionPreview({ division }) {
  const { t } = useTranslation();
  const { pointName } = useReview();
  const { name, teams, games, players, pools, teamCount, gameCount, isDecidedByPool } = division;
  const isOnPodium = ({ place }) => place !== null && place <= MEDALS.length;
  const others = teams.filter((team) => !isOnPodium(team));
  const facts = [
    t('import.teamCount', { count: teamCount }),
    gameCount > 0 && t('import.gameCount', { count: gameCount }),
    pools.length > 0 && t('import.poolCount', { count: pools.length }),
    !teams.some(isOnPodium) && !isDecidedByPool && t('import.noMedals'),
  ];
  return (
    <Box gap="s">
      <Box>
        <Text variant="subheading" role="heading" aria-level={4}>
          {name}
        </Text>
        <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
      </Box>
      {isDecidedByPool && <Callout>{t('import.decidedByPool', { name: pools[0] })}</Callout>}
      <Box>
        {teams.filter(isOnPodium).map((team, index) => (
          <Placing key={index} team={team} />
        ))}
        {others.length > 0 && (
          <Box
            flexDirection="row"
            flexWrap="wrap"
            columnGap="s"
            borderTopWidth={1}
            borderColor="line"
            py="xs"
          >
            {others.map(({ key, name: team, place }, index) => {
              const label = place ? `${place}. ${team}` : team;
              return key ? (
                <Pill
                  key={index}
                  role="button"
                  label={label}
                  onPress={() => pointName({ key, kind: 'team', name: team })}
                />
              ) : (
                <Box key={index} minHeight={sizes.target} justifyContent="center">
                  <Tag label={label} />
                </Box>
              );
            })}
          </Box>
        )}
        {games.map((game, index) => (
          <Game key={index} game={game} />
        ))}
        {players.map((player, index) => (
          <Player key={index} player={player} />
        ))}
      </Box>
    </Box>
  );
}
