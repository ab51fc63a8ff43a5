import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/Session.context';
import { useGoBack } from '../../hooks/useGoBack';
import { DetailsForm } from '../SignIn/DetailsForm';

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
