import { useTranslation } from 'react-i18next';
import { DetailsForm } from '../../components/DetailsForm';
import { useSession } from '../../context/Session.context';
import { useGoBack } from '../../hooks/useGoBack';

export default function MyDetailsScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <DetailsForm
      title={t('account.myDetails')}
      intro={user.playerId && t('account.detailsOnProfile')}
      onSaved={useGoBack()}
    />
  );
}
