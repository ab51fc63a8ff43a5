import { gameInput } from '@ultimate-tracker/rules/records';
import { useTranslation } from 'react-i18next';
import { Callout, TeamLogo } from '../../components';
import { ChoiceField, FormPage, NumberField, SelectField, TextField } from '../../components/form';
import {
  matchupName,
  recordOptions,
  splitEmails,
  stayingTeams,
  venueClock,
} from '../../helpers/manageForms.helper';
import { useFieldChange } from '../../hooks/useFieldChange';
import { useGoBack } from '../../hooks/useGoBack';
import { useManageQuery } from '../../hooks/useManageQuery';
import { useRecordForm } from '../../hooks/useRecordForm';
import { FieldPair } from './FieldPair';
import { ForDivision } from './ForDivision';
import { ForOrganizer } from './ForOrganizer';
import { RemoveButton } from './RemoveButton';
import { ClashWarning, ScorekeeperField, startDefaults, StartFields } from './scheduleFields';

const sharedPoolId = (pools, ...teamIds) =>
  pools.find((pool) => teamIds.every((teamId) => pool.teamIds.includes(teamId)))?.id ?? null;

function newGameValues(tournament, { id, teams, pools }) {
  const [teamAId = null, teamBId = null] = teams.length === 2 ? teams.map((team) => team.id) : [];
  const poolId = sharedPoolId(pools, teamAId, teamBId);
  return {
    divisionId: id,
    teamAId,
    teamBId,
    poolId,
    field: '1',
    label: '',
    minutes: '',
    scorekeeperEmails: '',
    ...startDefaults(tournament),
  };
}

/** Those who were assigned by id, whose address is not this organizer's to see. */
const withoutEmail = (scorekeepers) => scorekeepers.filter(({ email }) => !email);

const savedGameValues = ({
  divisionId,
  teamAId,
  teamBId,
  poolId,
  field,
  label,
  day,
  time,
  minutes,
  scorekeepers,
}) => ({
  divisionId,
  teamAId,
  teamBId,
  poolId,
  field: field ?? '',
  label: label ?? '',
  scorekeeperEmails: scorekeepers.flatMap(({ email }) => email ?? []).join(', '),
  scorekeeperIds: withoutEmail(scorekeepers).map(({ id }) => id),
  minutes: minutes ?? '',
  date: time ? day : '',
  startTime: time ?? '',
});

const prepareGame = (raw) => ({
  ...raw,
  startTime: venueClock(raw.date, raw.startTime) ?? null,
  scorekeeperEmails: splitEmails(raw.scorekeeperEmails),
});

function TeamFields({ form, division }) {
  const { t } = useTranslation();
  const { pools } = division;
  // Left out of its pool by oversight, a game would be missing from the standings.
  useFieldChange(form, ['teamAId', 'teamBId'], ({ teamAId, teamBId }) =>
    form.setValue('poolId', sharedPoolId(pools, teamAId, teamBId)),
  );

  const options = [
    ...stayingTeams(division).map((team) => ({
      value: team.id,
      label: team.name,
      left: <TeamLogo team={team} size={24} />,
    })),
    { value: null, label: t('gameCard.undecided') },
  ];
  return (
    <>
      <SelectField form={form} name="teamAId" label={t('manage.game.teamA')} options={options} />
      <SelectField form={form} name="teamBId" label={t('manage.game.teamB')} options={options} />
    </>
  );
}

function GameForm({ title, tournament, division, game }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const form = useRecordForm({
    kind: 'games',
    id: game?.id,
    schema: gameInput,
    defaultValues: game ? savedGameValues(game) : newGameValues(tournament, division),
    prepare: prepareGame,
    // The two lists together replace a game's scorekeepers, so one is never sent alone.
    alwaysSent: ({ scorekeeperIds, scorekeeperEmails }, edited) =>
      (edited.scorekeeperIds || edited.scorekeeperEmails) && { scorekeeperIds, scorekeeperEmails },
  });
  const unnamed = withoutEmail(game?.scorekeepers ?? []);
  const inBracket = game?.stage === 'bracket';
  const started = Boolean(game) && game.status !== 'scheduled';

  return (
    <FormPage title={title} subtitle={game ? matchupName(game, t) : division.name} form={form}>
      {started || inBracket ? (
        <Callout>{t(started ? 'manage.game.teamsFixed' : 'manage.game.teamsFromBracket')}</Callout>
      ) : (
        <TeamFields form={form} division={division} />
      )}
      {!inBracket && division.pools.length > 0 && (
        <SelectField
          form={form}
          name="poolId"
          label={t('manage.game.pool')}
          hint={t('manage.game.poolHint')}
          options={[...recordOptions(division.pools), { value: null, label: t('manage.none') }]}
        />
      )}
      <StartFields form={form} tournament={tournament} />
      <FieldPair>
        <TextField form={form} name="field" label={t('manage.game.field')} />
        <TextField form={form} name="label" label={t('manage.game.label')} />
      </FieldPair>
      <NumberField
        form={form}
        name="minutes"
        label={t('manage.game.minutes')}
        hint={t('manage.game.minutesHint')}
      />
      <ClashWarning form={form} tournament={tournament} gameId={game?.id} />
      <ScorekeeperField form={form} />
      {unnamed.length > 0 && (
        <ChoiceField
          form={form}
          name="scorekeeperIds"
          multiple
          label={t('manage.game.otherScorekeepers')}
          options={unnamed.map(({ id, displayName }) => ({
            value: id,
            label: displayName ?? t('manage.game.unnamedScorekeeper'),
          }))}
        />
      )}
      {game?.total === 0 && !inBracket && (
        <RemoveButton kind="games" id={game.id} name={matchupName(game, t)} form={form} onRemoved={goBack} />
      )}
    </FormPage>
  );
}

function SavedGame({ title, gameId }) {
  const query = useManageQuery('gameWithScorekeepers', gameId);
  return (
    <ForOrganizer title={title} queries={[query]}>
      {(tournament, game) => {
        const division = tournament.divisions.find(({ id }) => id === game.divisionId);
        return division && <GameForm title={title} tournament={tournament} division={division} game={game} />;
      }}
    </ForOrganizer>
  );
}

export default function EditGameScreen({ route }) {
  const { t } = useTranslation();
  const { gameId } = route.params;
  if (gameId) return <SavedGame title={t('manage.game.edit')} gameId={gameId} />;
  const title = t('manage.game.new');
  return (
    <ForDivision title={title}>
      {(tournament, division) => <GameForm title={title} tournament={tournament} division={division} />}
    </ForDivision>
  );
}
