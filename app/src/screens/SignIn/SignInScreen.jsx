import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailsForm } from '../../components/DetailsForm';
import { useSession } from '../../context/Session.context';
import { useGoBack } from '../../hooks/useGoBack';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export default function SignInScreen() {
  const { t } = useTranslation();
  const { user, isSignedIn, signIn } = useSession();
  const goBack = useGoBack();
  const [{ email, sent }, setAttempt] = useState({ email: user?.email ?? '', sent: false });

  function finish(account) {
    signIn(account);
    // Someone whom an organizer registered arrives with their details already known.
    if (account.user.displayName) goBack();
  }

  if (isSignedIn && !user.displayName) {
    return (
      <DetailsForm
        title={t('signIn.detailsTitle')}
        intro={t('signIn.detailsIntro')}
        submitLabel={t('common.continue')}
        onSaved={goBack}
      />
    );
  }
  if (!sent)
    return <EmailStep email={email} onSent={(address) => setAttempt({ email: address, sent: true })} />;
  return (
    <CodeStep email={email} onVerified={finish} onChangeEmail={() => setAttempt({ email, sent: false })} />
  );
}
