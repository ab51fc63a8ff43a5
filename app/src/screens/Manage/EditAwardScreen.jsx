import { awardSchema, MEDALS } from '@ultimate-tracker/rules/awards';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout, Loadable, Skeleton } from '../../components';
import { ChoiceField, FormPage, SelectField, TextField } from '../../components/form';
import { enumOptions, playerOptions } from '../../helpers/manageForms.helper';
import { useFieldChange } from '../../hooks/useFieldChange';
import { useFreshQuery } from '../../hooks/useFreshQuery';
import { useGoBack } from '../../hooks/useGoBack';
import { useRecordForm } from '../../hooks/useRecordForm';
import { tournamentRead, useTournamentQuery } from '../../hooks/useTournamentQuery';
import { ForOrganizer } from './ForOrganizer';
import { RemoveButton } from './RemoveButton';

const NEW_AWARD = { playerId: '', title: '', medal: 'gold' };

function PlayerField({ form, tournamentId, teamId }) {
  const { t } = useTranslation();
  const roster = useTournamentQuery(tournamentId, 'roster', teamId);
  return (
    <Loadable query={roster} skeleton={<Skeleton rows={1} />}>
      {(players) =>
        players.length > 0 ? (
          <SelectField
            form={form}
            name="playerId"
            label={t('manage.award.player')}
            options={playerOptions(players)}
          />
        ) : (
          <Callout>{t('manage.award.noPlayers')}</Callout>
        )
      }
    </Loadable>
  );
}

function WinnerFields({ form, tournament: { id, divisions } }) {
  const { t } = useTranslation();
  const teamId = useWatch({ control: form.control, name: 'teamId' });
  useFieldChange(form, ['teamId'], () => form.setValue('playerId', ''));
  const options = divisions.flatMap((division) =>
    division.teams.map((team) => ({ value: team.id, label: team.name, subtitle: division.name })),
  );
  return (
    <>
      <SelectField form={form} name="teamId" label={t('manage.award.team')} options={options} />
      {teamId ? (
        <PlayerField form={form} tournamentId={id} teamId={teamId} />
      ) : (
        <Callout>{t('manage.award.noPlayers')}</Callout>
      )}
    </>
  );
}

function AwardForm({ heading, tournament, award }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { id, playerId, playerName, title, medal } = award;
  const teamId = tournament.divisions.flatMap(({ teams }) => teams)[0]?.id;
  const form = useRecordForm({
    kind: 'awards',
    id,
    schema: awardSchema,
    defaultValues: { tournamentId: tournament.id, teamId, playerId, title, medal },
  });

  return (
    <FormPage title={heading} subtitle={playerName} form={form}>
      <TextField
        form={form}
        name="title"
        label={t('manage.award.title')}
        hint={t('manage.award.titleHint')}
      />
      <ChoiceField
        form={form}
        name="medal"
        label={t('manage.award.medal')}
        options={enumOptions(MEDALS, (value) => t(`enums.medal.${value}`))}
      />
      {id ? (
        <RemoveButton kind="awards" id={id} name={title} form={form} onRemoved={goBack} />
      ) : (
        <WinnerFields form={form} tournament={tournament} />
      )}
    </FormPage>
  );
}

export default function EditAwardScreen({ route }) {
  const { t } = useTranslation();
  const { tournamentId, awardId } = route.params;
  const query = useFreshQuery(tournamentRead(tournamentId, 'awards'));
  const heading = t(awardId ? 'manage.award.edit' : 'manage.award.new');
  return (
    <ForOrganizer title={heading} queries={[query]}>
      {(tournament, awards) => {
        const award = awardId ? awards.find(({ id }) => id === awardId) : NEW_AWARD;
        return award && <AwardForm heading={heading} tournament={tournament} award={award} />;
      }}
    </ForOrganizer>
  );
}
