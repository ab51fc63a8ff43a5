import { useTranslation } from 'react-i18next';
import { EmptyView, ListRow, Page, PagedList, TeamLogo } from '../../components';
import { useMyOrganizationsQuery } from '../../hooks/useAccountQuery';
import { useCountries } from '../../hooks/useCountries';

export default function MyOrganizationsScreen({ navigation }) {
  const { t } = useTranslation();
  const { nameOf } = useCountries();
  const create = {
    icon: 'plus',
    label: t('account.createOrganization'),
    onPress: () => navigation.navigate('NewOrganization'),
  };
  return (
    <Page title={t('account.myOrganizations')} actions={[create]} scroll={false}>
      <PagedList
        grouped
        query={useMyOrganizationsQuery()}
        renderItem={(organization) => (
          <ListRow
            left={<TeamLogo team={organization} size={36} />}
            title={organization.name}
            subtitle={`${t(`enums.organizationKind.${organization.kind}`)} · ${nameOf(organization.country)}`}
            onPress={() => navigation.navigate('Organization', { organizationId: organization.id })}
          />
        )}
        empty={
          <EmptyView
            icon="account-group-outline"
            title={t('account.noOrganizations')}
            message={t('account.noOrganizationsHint')}
            action={create}
          />
        }
      />
    </Page>
  );
}
