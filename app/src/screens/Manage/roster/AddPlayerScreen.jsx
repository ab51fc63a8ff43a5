import { useTranslation } from 'react-i18next';
import { Page } from '../../../components';
import { useSchemaForm } from '../../../components/form';
import { useFeedback } from '../../../context/Feedback.context';
import { manageApi } from '../../../services/manage.api';
import { AddAnotherFooter } from '../AddAnotherFooter';
import { ForRoster } from './ForRoster';
import { ListingFields, PersonFields, rosterPlayerSchema, usualGender } from './playerFields';

const BLANK = { name: '', email: '', number: '', captain: false, hidden: false };

function AddPlayerForm({ tournament, division, team, roster }) {
  const { t } = useTranslation();
  const { notify } = useFeedback();
  const form = useSchemaForm({
    schema: rosterPlayerSchema,
    defaultValues: { ...BLANK, gender: usualGender(division) },
    save: (player) =>
      manageApi.addToRoster({ tournamentId: tournament.id, teamId: team.id, players: [player] }),
    onSaved({ entries: [entry] }, { name, gender, hidden }) {
      notify(t(entry.alreadyListed ? 'manage.player.alreadyListed' : 'manage.player.added', { name }));
      form.reset({ ...BLANK, gender, hidden });
      form.setFocus('name');
    },
  });

  return (
    <Page
      title={t('manage.roster.ways.one')}
      subtitle={`${team.name} · ${t('tournament.playerCount', { count: roster.length })}`}
      footer={<AddAnotherFooter form={form} label={t('manage.player.add')} />}
    >
      <PersonFields form={form} />
      <ListingFields form={form} />
    </Page>
  );
}

export default function AddPlayerScreen() {
  const { t } = useTranslation();
  return (
    <ForRoster title={t('manage.roster.ways.one')}>{(entered) => <AddPlayerForm {...entered} />}</ForRoster>
  );
}
