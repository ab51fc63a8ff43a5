import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { EmptyView, Page, PagedList } from '../../components';
import { useMyOrganizationsQuery } from '../../hooks/useAccountQuery';
import { OrganizationRow } from '../../components/recordLinks';

export default function MyOrganizationsScreen({ navigation }) {
  const { t } = useTranslation();

  const create = {
    icon: 'plus',
    label: t('account.createOrganization'),
    onPress: () => navigation.navigate(SCREEN.NewOrganization),
  };
  return (
    <Page title={t('account.myOrganizations')} actions={[create]} scroll={false}>
      <PagedList
        grouped
        query={useMyOrganizationsQuery()}
        renderItem={(organization) => <OrganizationRow organization={organization} />}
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
