import { initialsOf } from '@ultimate-tracker/rules/crests';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { AccountGate, Box, Card, Icon, ListRow, Page, RowGroup, Section, Text } from '../../components';
import { InboxRow } from '../../components/InboxRow';
import { useFeedback } from '../../context/Feedback.context';
import { useSession } from '../../context/Session.context';
import { saveFromServer } from '../../helpers/files.helper';
import { useSave } from '../../hooks/useSave';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { HiddenNameRow } from './HiddenNameRow';
import { Preferences } from './Preferences';

function Identity({ user, onPress }) {
  const { t } = useTranslation();
  return (
    <Card bg="charcoal" onPress={onPress} flexDirection="row" alignItems="center" gap="l">
      <Box
        aria-hidden
        width={56}
        height={56}
        borderRadius="pill"
        bg="sky"
        alignItems="center"
        justifyContent="center"
      >
        <Text variant="title" color="onSky" allowFontScaling={false}>
          {initialsOf(user.displayName ?? user.email)}
        </Text>
      </Box>
      <Box flex={1}>
        <Text variant="heading" color="onCharcoal" numberOfLines={2}>
          {user.displayName ?? t('account.addName')}
        </Text>
        <Text variant="caption" color="onCharcoalMuted" numberOfLines={1}>
          {user.email}
        </Text>
      </Box>
      <Icon name="pencil-outline" size={20} color="onCharcoalMuted" />
    </Card>
  );
}

function SignOutRow() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { confirm } = useFeedback();
  const { pending } = useSyncSummary();
  async function leave() {
    const warning = {
      title: t('account.unsyncedTitle'),
      message: t('account.unsynced', { count: pending }),
      confirmLabel: t('account.signOut'),
    };
    if (pending === 0 || (await confirm(warning))) signOut();
  }
  return <ListRow icon="logout" title={t('account.signOut')} chevron={false} onPress={leave} />;
}

export default function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, isSignedIn } = useSession();
  const download = useSave(() => saveFromServer('/me/export', 'my-data.json'), { invalidates: [] });
  const to = (screen, params) => () => navigation.navigate(screen, params);

  if (!isSignedIn) {
    return (
      <Page tab narrow title={t('tabs.account')}>
        <Card flush>
          <AccountGate
            title={t('account.signInTitle')}
            message={t(user ? 'account.expired' : 'account.pitch')}
          />
        </Card>
        <Preferences />
        <RowGroup>{user && <SignOutRow />}</RowGroup>
      </Page>
    );
  }

  const { playerId } = user;
  return (
    <Page tab narrow title={t('tabs.account')}>
      <Identity user={user} onPress={to(SCREEN.MyDetails)} />
      <RowGroup>
        {playerId ? (
          <ListRow
            icon="run-fast"
            title={t('account.myProfile')}
            subtitle={t('account.myProfileHint')}
            onPress={to(SCREEN.Player, { playerId })}
          />
        ) : (
          <ListRow
            icon="run-fast"
            title={t('account.noProfile')}
            subtitle={t('account.noProfileHint')}
            onPress={to(SCREEN.History, { tab: 'players' })}
          />
        )}
        <ListRow icon="calendar-star" title={t('account.myTournaments')} onPress={to(SCREEN.MyTournaments)} />
        <ListRow
          icon="account-group-outline"
          title={t('account.myOrganizations')}
          onPress={to(SCREEN.MyOrganizations)}
        />
        <InboxRow />
      </RowGroup>
      <Preferences />
      <Section title={t('account.privacy')}>
        <RowGroup>
          {playerId && <HiddenNameRow playerId={playerId} />}
          <ListRow
            icon="email-edit-outline"
            title={t('account.email.title')}
            subtitle={t('account.email.hint')}
            to={SCREEN.ChangeEmail}
          />
          <ListRow
            icon="tray-arrow-down"
            title={t('account.download')}
            chevron={false}
            disabled={download.isPending}
            onPress={() => download.mutate()}
          />
          <ListRow
            icon="trash-can-outline"
            title={t('account.delete')}
            destructive
            onPress={to(SCREEN.DeleteAccount)}
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <SignOutRow />
      </RowGroup>
    </Page>
  );
}
