import { checkLine, LINE_SIZE } from '@ultimate-tracker/rules/lines';
import { xor } from 'es-toolkit/array/xor';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { gendersOf, rosterForKeys } from '../../helpers/sides.helper';
import { touch } from '../../helpers/touch.helper';
import { keyStyles, MAX_TEXT_SCALE } from '../../styles/console.styles';
import { Box, Text } from '../primitives';
import { useAddPlayer } from './AddPlayer';
import { Key, KeyRow } from './Key';
import { addPlayerCell, columnsFor, playerCell, PlayerGrid } from './PlayerGrid';
import { Step } from './Step';

const WANTED = { W4: { woman: 4, man: 3 }, M4: { woman: 3, man: 4 } };

const Note = (props) => <Text variant="label" tabular maxFontSizeMultiplier={MAX_TEXT_SCALE} {...props} />;

/** Women and men side by side, so that neither is ever below the fold. Anyone else joins the shorter side. */
function GenderColumns({ roster, cellOf, extraCells, verdict, ratio }) {
  const { t } = useTranslation();
  const cellsOf = (gender) => roster.filter((player) => (player.gender ?? null) === gender).map(cellOf);
  const sides = [
    { gender: 'woman', cells: cellsOf('woman'), chosen: verdict.women },
    { gender: 'man', cells: cellsOf('man'), chosen: verdict.men },
  ];
  for (const cell of [...cellsOf(null), ...extraCells]) {
    sides[Number(sides[1].cells.length <= sides[0].cells.length)].cells.push(cell);
  }
  const longest = Math.max(...sides.map(({ cells }) => cells.length));
  return (
    <Box flexGrow={1} flexDirection="row" gap="m">
      {sides.map(({ gender, cells, chosen }) => {
        const wanted = WANTED[ratio]?.[gender];
        return (
          <View key={gender} style={keyStyles.column}>
            <Note textAlign="center" numberOfLines={1} color={chosen === wanted ? 'success' : 'ink'}>
              {wanted ? t(`scoring.line.${gender}`, { chosen, wanted }) : t(`scoring.line.group.${gender}`)}
            </Note>
            <PlayerGrid cells={cells} columns={2} padTo={longest} />
          </View>
        );
      })}
    </Box>
  );
}

function Problem({ verdict: { refusal, warning }, ratio }) {
  const { t } = useTranslation();
  const tone = refusal ? 'danger' : 'warning';
  return (
    <Box role="alert" px="s" py="xxs" borderRadius="s" backgroundColor={`${tone}Soft`}>
      <Note color={tone}>
        {refusal ? t(`errors.${refusal}`) : t(`scoring.line.${warning}`, { ratio: t(`game.ratio.${ratio}`) })}
      </Note>
    </Box>
  );
}

/** Picks a team's line for a point with this `ratio`. `otherKeys` go before the key that confirms it. */
export function LinePicker({
  game,
  team,
  ratio,
  current = [],
  previous = [],
  addPlayer,
  onConfirm,
  otherKeys,
}) {
  const { t } = useTranslation();
  const roster = useMemo(() => rosterForKeys(team), [team]);
  const rostered = (playerIds) => playerIds.filter((id) => roster.some(({ playerId }) => playerId === id));
  const [chosen, setChosen] = useState(() => rostered(current));
  const check = (playerIds) => checkLine(gendersOf(roster, playerIds), { ...game, ratio });
  const isWrong = ({ refusal, warning }) => Boolean(refusal) || warning === 'wrong_ratio';
  const verdict = check(chosen);

  function choose(playerIds) {
    if (check(playerIds).refusal) touch.warning();
    setChosen(playerIds);
  }
  const toggle = (playerId) => choose(xor(chosen, [playerId]));
  const [openAdd, addSheet] = useAddPlayer({ game, team, addPlayer, onAdded: toggle });

  function cellOf(player) {
    const selected = chosen.includes(player.playerId);
    const onPress = () => toggle(player.playerId);
    return playerCell(player, {
      spoken: player.name,
      selected,
      tone: selected ? 'chosen' : 'plain',
      onPress,
    });
  }
  const extraCells = openAdd ? [addPlayerCell(t, openAdd)] : [];

  // A line that no longer fits the ratio is put up for changes instead of being recorded.
  const again = rostered(previous);
  const repeat = () => (isWrong(check(again)) ? choose(again) : onConfirm(again));
  const isShort = verdict.warning === 'too_few_players' && chosen.length > 0;
  const confirm =
    chosen.length === 0 && again.length > 0 ? (
      <Key tone="attack" dense label={t('scoring.line.same')} size="small" grow={1} onPress={repeat} />
    ) : (
      <Key
        tone={verdict.warning && chosen.length > 0 ? 'warning' : 'attack'}
        dense
        label={t('scoring.line.confirm')}
        detail={isShort ? t('scoring.line.short', { count: chosen.length }) : undefined}
        disabled={chosen.length === 0 || Boolean(verdict.refusal)}
        grow={1}
        onPress={() => onConfirm(chosen)}
      />
    );
  const keys = (
    <>
      {isWrong(verdict) && <Problem verdict={verdict} ratio={ratio} />}
      <KeyRow>
        {otherKeys}
        {confirm}
      </KeyRow>
    </>
  );
  const count = (
    <Note color={verdict.refusal ? 'danger' : verdict.warning ? 'ink' : 'success'}>
      {`${chosen.length}/${LINE_SIZE}`}
    </Note>
  );

  return (
    <Step team={team} title={t('scoring.line.title', { team: team.name })} aside={count} keys={keys}>
      {game.divisionType === 'mixed' ? (
        <GenderColumns {...{ roster, cellOf, extraCells, verdict, ratio }} />
      ) : (
        <PlayerGrid cells={[...roster.map(cellOf), ...extraCells]} columns={columnsFor(roster.length)} />
      )}
      {addSheet}
    </Step>
  );
}
