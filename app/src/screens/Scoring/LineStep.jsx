import { checkLine, LINE_SIZE } from '@ultimate-tracker/rules/lines';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Text } from '../../components';
import { linePrompt } from '../../helpers/consoleStep.helper';
import { gendersOf, teamsOf } from '../../helpers/sides.helper';
import { touch } from '../../helpers/touch.helper';
import { Key, KeyRow } from './Key';
import { playerCell, PlayerGrid } from './PlayerGrid';
import { Step } from './Step';

const GENDERS = ['woman', 'man', null];
const WANTED = { W4: { woman: 4, man: 3 }, M4: { woman: 3, man: 4 } };

function GenderCount({ gender, chosen, ratio }) {
  const { t } = useTranslation();
  const wanted = WANTED[ratio]?.[gender];
  return (
    <Text variant="label" px="xs" tabular color={chosen === wanted ? 'success' : 'ink'}>
      {wanted ? t(`scoring.line.${gender}`, { chosen, wanted }) : t(`scoring.line.group.${gender}`)}
    </Text>
  );
}

function Verdict({ refusal, warning, ratio }) {
  const { t } = useTranslation();
  const tone = refusal ? 'danger' : 'warning';
  return (
    <Box role="alert" px="m" py="xs" borderRadius="s" backgroundColor={`${tone}Soft`}>
      <Text variant="label" color={tone}>
        {refusal
          ? t(`errors.${refusal}`)
          : t(`scoring.line.${warning}`, { ratio: t(`game.ratio.${ratio ?? 'W4'}`) })}
      </Text>
    </Box>
  );
}

export function LineStep({ game, state, step, teams, actions }) {
  const { t } = useTranslation();
  const team = teams[step.teamId];
  const { id: teamId, name, roster } = team;
  const rostered = (playerIds = []) =>
    playerIds.filter((id) => roster.some(({ playerId }) => playerId === id));
  const current = state.lines[teamId];
  const [chosen, setChosen] = useState(() => rostered(current));
  const previous = rostered(state.previousLines[teamId]);
  const mixed = game.divisionType === 'mixed';
  const check = (playerIds) => checkLine(gendersOf(roster, playerIds), { ...game, ratio: state.ratio });
  const { refusal, warning } = check(chosen);

  function choose(playerIds) {
    if (check(playerIds).refusal) touch.warning();
    setChosen(playerIds);
  }

  const confirm = (playerIds) => actions.setLine(teamId, playerIds);
  // A line that no longer fits the ratio is put up for changes instead of being recorded.
  const repeat = () =>
    check(previous).refusal || check(previous).warning === 'wrong_ratio'
      ? choose(previous)
      : confirm(previous);
  const skip = () => actions.wave(teamsOf(game).map(({ id }) => linePrompt(state, id)));

  function cellOf(player) {
    const selected = chosen.includes(player.playerId);
    const others = chosen.filter((id) => id !== player.playerId);
    const onPress = () => choose(selected ? others : [...others, player.playerId]);
    return playerCell(player, {
      spoken: player.name,
      selected,
      tone: selected ? 'chosen' : 'plain',
      onPress,
    });
  }

  const groups = mixed
    ? GENDERS.map((gender) => ({
        gender,
        players: roster.filter((player) => (player.gender ?? null) === gender),
      }))
    : [{ gender: null, players: roster }];
  const rowsOfFour = groups.reduce((rows, { players }) => rows + Math.ceil(players.length / 4), 0);
  const columns = rowsOfFour > (mixed ? 4 : 5) ? 5 : 4;
  const short = warning === 'too_few_players';
  const keys = (
    <>
      {(refusal || (warning && !short)) && (
        <Verdict refusal={refusal} warning={warning} ratio={state.ratio} />
      )}
      <KeyRow>
        <Key
          tone="quiet"
          label={t(current ? 'common.cancel' : 'scoring.line.skip')}
          onPress={current ? actions.cancel : skip}
        />
        {chosen.length === 0 && previous.length > 0 ? (
          <Key tone="attack" icon="repeat" label={t('scoring.line.same')} grow={1} onPress={repeat} />
        ) : (
          <Key
            tone={warning && chosen.length > 0 ? 'warning' : 'attack'}
            icon="check"
            label={t('scoring.line.confirm')}
            detail={
              short && chosen.length > 0 ? t('scoring.line.short', { count: chosen.length }) : undefined
            }
            disabled={Boolean(refusal) || chosen.length === 0}
            grow={1}
            onPress={() => confirm(chosen)}
          />
        )}
      </KeyRow>
    </>
  );
  const count = (
    <Text variant="heading" tabular color={refusal ? 'danger' : warning ? 'ink' : 'success'}>
      {`${chosen.length}/${LINE_SIZE}`}
    </Text>
  );

  return (
    <Step team={team} title={t('scoring.line.title', { team: name })} aside={count} keys={keys}>
      {groups
        .filter(({ players }) => players.length > 0)
        .map(({ gender, players }) => (
          <Box key={gender ?? 'any'} gap="xs">
            {mixed && (
              <GenderCount
                gender={gender ?? 'unknown'}
                chosen={players.filter(({ playerId }) => chosen.includes(playerId)).length}
                ratio={state.ratio}
              />
            )}
            <PlayerGrid cells={players.map(cellOf)} columns={columns} />
          </Box>
        ))}
    </Step>
  );
}
