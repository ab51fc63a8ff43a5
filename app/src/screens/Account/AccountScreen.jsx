import { useTranslation } from 'react-i18next';
import { Page } from '../../components';

export default function AccountScreen() {
  const { t } = useTranslation();
  return <Page tab title={t('tabs.account')} />;
}
