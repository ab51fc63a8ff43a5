import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { EmptyView, Page, PagedList } from '../../components';
import { TournamentCard } from '../../components/TournamentCard';
import { useMyTournamentsQuery } from '../../hooks/useAccountQuery';

export default function MyTournamentsScreen({ navigation }) {
  const { t } = useTranslation();
  const create = {
    icon: 'plus',
    label: t('home.create'),
    onPress: () => navigation.navigate(SCREEN.NewTournament),
  };
  return (
    <Page title={t('account.myTournaments')} actions={[create]} scroll={false}>
      <PagedList
        query={useMyTournamentsQuery()}
        renderItem={(tournament) => <TournamentCard tournament={tournament} />}
        empty={
          <EmptyView
            icon="calendar-star"
            title={t('account.noTournaments')}
            message={t('account.noTournamentsHint')}
            action={create}
          />
        }
      />
    </Page>
  );
}
