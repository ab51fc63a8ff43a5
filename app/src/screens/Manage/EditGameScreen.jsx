import { gameInput } from '@ultimate-tracker/rules/records';
import { useTranslation } from 'react-i18next';
import { Callout, TeamLogo } from '../../components';
import { FormPage, SelectField, TextField } from '../../components/form';
import { matchupName, recordOptions, splitEmails, venueClock } from '../../helpers/manageForms.helper';
import { useFieldChange } from '../../hooks/useFieldChange';
import { useGoBack } from '../../hooks/useGoBack';
import { useManageQuery } from '../../hooks/useManageQuery';
import { useRecordForm } from '../../hooks/useRecordForm';
import { FieldPair } from './FieldPair';
import { ForDivision } from './ForDivision';
import { ForOrganizer } from './ForOrganizer';
import { RemoveButton } from './RemoveButton';
import { FieldClashWarning, ScorekeeperField, startDefaults, StartFields } from './scheduleFields';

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
    scorekeeperEmails: '',
    ...startDefaults(tournament),
  };
}

const savedGameValues = ({
  divisionId,
  teamAId,
  teamBId,
  poolId,
  field,
  label,
  day,
  time,
  scorekeepers,
}) => ({
  divisionId,
  teamAId,
  teamBId,
  poolId,
  field: field ?? '',
  label: label ?? '',
  scorekeeperEmails: scorekeepers.map(({ email }) => email).join(', '),
  date: time ? day : '',
  startTime: time ?? '',
});

const prepareGame = (raw) => ({
  ...raw,
  startTime: venueClock(raw.date, raw.startTime) ?? null,
  scorekeeperEmails: splitEmails(raw.scorekeeperEmails),
});

function TeamFields({ form, division: { teams, pools } }) {
  const { t } = useTranslation();
  // Left out of its pool by oversight, a game would be missing from the standings.
  useFieldChange(form, ['teamAId', 'teamBId'], ({ teamAId, teamBId }) =>
    form.setValue('poolId', sharedPoolId(pools, teamAId, teamBId)),
  );

  const options = [
    ...teams.map((team) => ({ value: team.id, label: team.name, left: <TeamLogo team={team} size={24} /> })),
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
  });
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
      <FieldClashWarning
        form={form}
        name="field"
        tournament={tournament}
        ignores={({ id }) => id === game?.id}
      />
      <ScorekeeperField form={form} />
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
