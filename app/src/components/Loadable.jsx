import { useTranslation } from 'react-i18next';
import { useSession } from '../context/Session.context';
import { describeFailure } from '../helpers/failure.helper';
import { useGoBack } from '../hooks/useGoBack';
import { AccountGate } from './AccountGate';
import { EmptyView } from './EmptyView';
import { Skeleton } from './Skeleton';

const WITHDRAWN = [403, 404];

/** An old reply outlasts a failed refresh, unless the server says that it is gone or no longer ours. */
export const hasUsableData = (query) => query.data !== undefined && !WITHDRAWN.includes(query.error?.status);

/** What stands in for a query's data while there is none. */
export function QueryFallback({ query, skeleton = <Skeleton /> }) {
  const { t } = useTranslation();
  const { isSignedIn } = useSession();
  const goBack = useGoBack();
  const { error, fetchStatus } = query;
  const retry = { label: t('common.retry'), onPress: () => query.refetch() };
  const back = { label: t('common.goBack'), onPress: goBack };

  if (fetchStatus === 'paused' || error?.status === 0) {
    return (
      <EmptyView
        icon="cloud-off-outline"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
        action={retry}
      />
    );
  }
  if (!error) return skeleton;
  if (error.status === 401 && !isSignedIn) return <AccountGate />;
  if (error.status === 403) {
    return (
      <EmptyView
        icon="lock-outline"
        title={t('states.forbiddenTitle')}
        message={describeFailure(error)}
        action={back}
      />
    );
  }
  if (error.status === 404) {
    return (
      <EmptyView
        icon="map-marker-question-outline"
        title={t('states.missingTitle')}
        message={t('states.missingMessage')}
        action={back}
      />
    );
  }
  return (
    <EmptyView
      icon="alert-circle-outline"
      title={t('states.failedTitle')}
      message={describeFailure(error)}
      action={retry}
    />
  );
}

export function Loadable({ query, skeleton, children }) {
  return hasUsableData(query) ? children(query.data) : <QueryFallback query={query} skeleton={skeleton} />;
}
