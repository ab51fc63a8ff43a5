import { useNavigation } from '@react-navigation/native';
import { codeRequest } from '@ultimate-tracker/rules/records';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { IconAction, ListRow, RowGroup, Text } from '../../components';
import { EmailField, FormPage, useSchemaForm } from '../../components/form';
import { useFeedback } from '../../context/Feedback.context';
import { useSession } from '../../context/Session.context';
import { useManageQuery } from '../../hooks/useManageQuery';
import { useSave } from '../../hooks/useSave';
import { manageApi } from '../../services/manage.api';
import { ForOrganizer } from './ForOrganizer';

function OrganizerList({ tournament, organizers }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { confirm } = useFeedback();
  const navigation = useNavigation();
  const form = useSchemaForm({
    schema: codeRequest,
    defaultValues: { email: '' },
    save: ({ email }) => manageApi.addOrganizer(tournament.id, email),
    onSaved: () => form.reset({ email: '' }),
  });
  const removal = useSave((userId) => manageApi.removeOrganizer(tournament.id, userId), {
    onSuccess: (_, userId) => userId === user.id && navigation.popTo(SCREEN.Tabs),
  });

  async function askToRemove({ id, email }) {
    const question = {
      title: t('manage.organizers.remove', { email }),
      message: t('manage.organizers.removeHint'),
    };
    if (await confirm({ ...question, confirmLabel: t('common.remove'), destructive: true }))
      removal.mutate(id);
  }

  return (
    <FormPage title={t('manage.organizers.title')} form={form} submitLabel={t('manage.organizers.add')}>
      <RowGroup>
        {organizers.map((organizer) => (
          <ListRow
            key={organizer.id}
            icon="account-outline"
            title={organizer.displayName ?? organizer.email}
            subtitle={organizer.displayName && organizer.email}
            right={
              <IconAction
                icon="close"
                label={t('manage.organizers.remove', { email: organizer.email })}
                onPress={() => askToRemove(organizer)}
              />
            }
          />
        ))}
      </RowGroup>
      {tournament.organizationName && (
        <Text variant="caption">
          {t('manage.organizers.alsoAdmins', { name: tournament.organizationName })}
        </Text>
      )}
      <EmailField
        form={form}
        name="email"
        label={t('manage.organizers.email')}
        hint={t('manage.organizers.emailHint')}
      />
    </FormPage>
  );
}

export default function OrganizersScreen({ route }) {
  const { t } = useTranslation();
  const query = useManageQuery('organizers', route.params.tournamentId);
  return (
    <ForOrganizer title={t('manage.organizers.title')} queries={[query]}>
      {(tournament, organizers) => <OrganizerList tournament={tournament} organizers={organizers} />}
    </ForOrganizer>
  );
}
