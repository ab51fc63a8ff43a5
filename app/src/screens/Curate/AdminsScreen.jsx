import { codeRequest } from '@ultimate-tracker/rules/records';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Card, IconAction, ListRow, Loadable, Page, RowGroup } from '../../components';
import { EmailField, SubmitButton, useSchemaForm } from '../../components/form';
import { useSession } from '../../context/Session.context';
import { dotted } from '../../helpers/figures.helper';
import { useConfirmedSave } from '../../hooks/useConfirmedSave';
import { useSourceQuery } from '../../hooks/useSourceQuery';
import { curated, inviteAdmin, removeAdmin } from '../../services/curate.api';
import { Monogram } from '../../components/Monogram';
import { adminScreen } from './parts/Editable';

function AdminRow({ organizationId, admin: { id, email, displayName, invited }, removable, onLeft }) {
  const { t } = useTranslation();
  const isMe = useSession().user.id === id;
  const name = displayName ?? email;
  const { onPress, loading } = useConfirmedSave(
    () => removeAdmin(organizationId, id),
    {
      title: t('curate.admins.removeTitle', { name }),
      message: t(isMe ? 'curate.admins.leaveMessage' : 'curate.admins.removeMessage'),
      confirmLabel: t('common.remove'),
    },
    { onSuccess: () => isMe && onLeft() },
  );
  return (
    <ListRow
      left={<Monogram name={name} />}
      title={name}
      subtitle={dotted(
        isMe && t('curate.admins.you'),
        displayName && email,
        invited && t('curate.admins.invited'),
      )}
      right={
        removable && (
          <IconAction
            icon="account-remove-outline"
            color="danger"
            label={t('curate.admins.remove', { name })}
            disabled={loading}
            onPress={onPress}
          />
        )
      }
    />
  );
}

function Admins({ organization: { id }, header, navigation }) {
  const { t } = useTranslation();
  const query = useSourceQuery(curated.admins(id));
  const form = useSchemaForm({
    schema: codeRequest,
    defaultValues: { email: '' },
    save: (values) => inviteAdmin(id, values),
    done: t('curate.admins.added'),
    onSaved: () => form.reset({ email: '' }),
  });
  return (
    <Page {...header} onRefresh={query.refetch}>
      <Loadable query={query}>
        {({ admins }) => (
          <RowGroup>
            {admins.map((admin) => (
              <AdminRow
                key={admin.id}
                organizationId={id}
                admin={admin}
                removable={admins.length > 1}
                onLeft={() => navigation.popTo(SCREEN.Tabs, { screen: SCREEN.History })}
              />
            ))}
          </RowGroup>
        )}
      </Loadable>
      <Card gap="m">
        <EmailField
          form={form}
          name="email"
          label={t('curate.admins.email')}
          hint={t('curate.admins.hint')}
          onSubmitEditing={form.submit}
        />
        <SubmitButton form={form} label={t('curate.admins.invite')} />
      </Card>
    </Page>
  );
}

export default adminScreen('curate.menu.admins.title', Admins);
