import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components';

/** An empty tab, which shows an organizer where to fill it. */
export function NothingYet({ tournament, manageTab = 'setup', ...view }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setUp = {
    label: t('tournament.setUp'),
    onPress: () => navigation.navigate('ManageTournament', { tournamentId: tournament.id, tab: manageTab }),
  };
  return <EmptyView {...view} action={tournament.canEdit ? setUp : undefined} />;
}
