import { useTranslation } from 'react-i18next';
import { Page } from '../../components';

export default function HomeScreen() {
  const { t } = useTranslation();
  return <Page tab title={t('tabs.home')} />;
}
