import { useNavigation } from '@react-navigation/native';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { useSession } from '../context/Session.context';
import { EmptyView } from './EmptyView';

export function AccountGate({ title, message, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useSession().isSignedIn && children) return children;
  return (
    <EmptyView
      icon="account-circle-outline"
      title={title ?? t('states.signInTitle')}
      message={message ?? t('states.signInMessage')}
      action={{ label: t('common.signIn'), onPress: () => navigation.navigate(SCREEN.SignIn) }}
    />
  );
}
