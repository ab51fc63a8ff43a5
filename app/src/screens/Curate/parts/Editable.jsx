import { useTranslation } from 'react-i18next';
import { EmptyView, Loadable, Page } from '../../../components';
import { hasUsableData } from '../../../components/Loadable';
import { useGoBack } from '../../../hooks/useGoBack';
import { useSourceQuery } from '../../../hooks/useSourceQuery';
import { organizationSources } from '../../../services/history.api';

/** Hands a record to `children(record)`, which draws the whole page, once it is known that the user may edit it. */
export function Editable({ source, title, children }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const query = useSourceQuery(source);
  // A form starts from the record once, so it waits for a fresh copy rather than opening on a stored one.
  const settled = query.isFetchedAfterMount || !query.isFetching;
  if (hasUsableData(query) && settled && query.data.canEdit !== false) return children(query.data);
  return (
    <Page title={title}>
      <Loadable query={settled ? query : { ...query, data: undefined }}>
        {() => (
          <EmptyView
            icon="lock-outline"
            title={t('states.forbiddenTitle')}
            message={t('errors.forbidden')}
            action={{ label: t('common.goBack'), onPress: goBack }}
          />
        )}
      </Loadable>
    </Page>
  );
}

/** A screen for an organization's admins. `Content` gets the `organization` and the page's `header`. */
export function adminScreen(titleKey, Content) {
  return function AdminScreen({ route, navigation }) {
    const { t } = useTranslation();
    const title = t(titleKey);
    return (
      <Editable source={organizationSources(route.params.organizationId).page} title={title}>
        {(organization) => (
          <Content
            organization={organization}
            header={{ title, subtitle: organization.name }}
            navigation={navigation}
          />
        )}
      </Editable>
    );
  };
}
