import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Button, Callout, ListRow, Page, RowGroup } from '../../components';
import { useFeedback } from '../../context/Feedback.context';
import { useSession } from '../../context/Session.context';
import { describeFailure } from '../../helpers/failure.helper';
import { useGoBack } from '../../hooks/useGoBack';
import { useSave } from '../../hooks/useSave';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { deleteMe } from '../../services/account.api';

/** What the server says that nobody else can run, each a way to the screen that adds another admin. */
function HandOver({ refusal: { organizations = [], tournaments = [] } = {}, navigation }) {
  return (
    <RowGroup>
      {organizations.map(({ id, name }) => (
        <ListRow
          key={id}
          icon="account-group-outline"
          title={name}
          onPress={() => navigation.navigate(SCREEN.CurateOrganization, { organizationId: id })}
        />
      ))}
      {tournaments.map(({ id, name }) => (
        <ListRow
          key={id}
          icon="calendar-star"
          title={name}
          onPress={() => navigation.navigate(SCREEN.ManageTournament, { tournamentId: id })}
        />
      ))}
    </RowGroup>
  );
}

export default function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, endSession } = useSession();
  const { confirm } = useFeedback();
  const { pending } = useSyncSummary();
  const goBack = useGoBack();
  const deletion = useSave(deleteMe, {
    invalidates: [],
    quiet: true,
    done: t('account.deleted'),
    onSuccess() {
      goBack();
      endSession();
    },
  });

  async function askThenDelete() {
    const question = {
      title: t('account.deleteQuestion'),
      message: t('account.deleteWarning', { email: user.email }),
      confirmLabel: t('account.deleteForGood'),
      destructive: true,
    };
    if (await confirm(question)) deletion.mutate();
  }

  const footer = (
    <Button kind="danger" loading={deletion.isPending} onPress={askThenDelete}>
      {t('account.delete')}
    </Button>
  );
  return (
    <Page title={t('account.deleteTitle')} footer={footer}>
      {deletion.error && <Callout tone="danger">{describeFailure(deletion.error)}</Callout>}
      <HandOver refusal={deletion.error?.body?.error} navigation={navigation} />
      {pending > 0 && <Callout tone="warning">{t('account.unsyncedLost', { count: pending })}</Callout>}
      <RowGroup>
        <ListRow icon="account-remove-outline" title={t('account.goes')} subtitle={t('account.goesHint')} />
        <ListRow icon="trophy-outline" title={t('account.stays')} subtitle={t('account.staysHint')} />
      </RowGroup>
    </Page>
  );
}
