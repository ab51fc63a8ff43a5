import { useTranslation } from 'react-i18next';
import { NO_ASSIST } from '../../helpers/questions.helper';
import { rosterForKeys, teamOf } from '../../helpers/sides.helper';
import { useAddPlayer } from './AddPlayer';
import { Key, KeyRow } from './Key';
import { addPlayerCell, columnsFor, playerCell, PlayerGrid } from './PlayerGrid';
import { Step } from './Step';

const UNSURE = ['scoring.play.unsure', null];
/** The answers besides a player, as `[label, answer]`, by what a question asks. */
const OTHER_ANSWERS = {
  scorer: [UNSURE],
  thrower: [UNSURE, ['scoring.play.noAssist', NO_ASSIST]],
  blocker: [UNSURE],
  callahan: [UNSURE],
  instead: [['scoring.pick.nobody', null]],
};
const TAKES_NEWCOMER = new Set(['instead', 'joining']);

/** Asks one of the questions of questions.helper.js. `extraKey` goes beside Cancel. */
export function PlayerQuestion({ game, question, addPlayer, onAnswer, onCancel, extraKey, children }) {
  const { t } = useTranslation();
  const { asks, teamId, among, likely, except = [], about } = question;
  const team = teamOf(game, teamId);
  const answer = (value) => onAnswer(question.answer(value));
  const [openAdd, addSheet] = useAddPlayer({ game, team, addPlayer, onAdded: answer });

  const cells = rosterForKeys(team)
    .filter(({ playerId }) => (among?.includes(playerId) ?? true) && !except.includes(playerId))
    .map((player) =>
      playerCell(player, {
        spoken: player.name,
        tone: likely?.includes(player.playerId) ? 'attack' : 'plain',
        onPress: () => answer(player.playerId),
      }),
    );
  if (openAdd && (!among || TAKES_NEWCOMER.has(asks))) cells.push(addPlayerCell(t, openAdd));

  const player = team.roster.find(({ playerId }) => playerId === about)?.name ?? t('game.unknownPlayer');
  const keys = (
    <KeyRow>
      <Key tone="quiet" dense label={t('common.cancel')} grow={1} onPress={onCancel} />
      {extraKey}
      {OTHER_ANSWERS[asks]?.map(([label, value]) => (
        <Key key={label} tone="chosen" label={t(label)} grow={1} onPress={() => answer(value)} />
      ))}
    </KeyRow>
  );
  const wording = about && !TAKES_NEWCOMER.has(asks) ? `scoring.pick.orphan.${asks}` : `scoring.pick.${asks}`;
  return (
    <Step key={asks} title={t(wording, { team: team.name, player })} keys={keys}>
      {children}
      <PlayerGrid cells={cells} columns={columnsFor(cells.length)} />
      {addSheet}
    </Step>
  );
}
