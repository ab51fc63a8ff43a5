import { useTranslation } from 'react-i18next';
import { Loadable, Page, Text } from '../../components';
import { useSourceQuery } from '../../hooks/useSourceQuery';
import { at, organizationSources } from '../../services/history.api';
import { EmbedLine } from './EmbedLine';

export default function EmbedOrganizationScreen({ route }) {
  const { t } = useTranslation();
  const query = useSourceQuery(organizationSources(route.params.organizationId).page);
  return (
    <Page title={t('embed.title')} subtitle={query.data?.name}>
      <Loadable query={query}>
        {({ id, name }) => (
          <>
            <Text color="muted">{t('embed.intro')}</Text>
            <EmbedLine path={at`/organizations/${id}/medals`} title={`${name} · ${t('embed.kind.medals')}`} />
          </>
        )}
      </Loadable>
    </Page>
  );
}
