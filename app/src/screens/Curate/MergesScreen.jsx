import { useTranslation } from 'react-i18next';
import { Page } from '../../components';
import { curated } from '../../services/curate.api';
import { Listing } from '../../components/Listing';
import { Batches } from './parts/Batches';
import { adminScreen } from './parts/Editable';
import { MergeRows } from './parts/merges';

function Merges({ organization, header }) {
  const { t } = useTranslation();
  return (
    <Page narrow {...header}>
      <Batches organizationId={organization.id} />
      <Listing
        source={curated.merges({ organizationId: organization.id })}
        empty={{
          icon: 'call-merge',
          title: t('curate.merges.empty'),
          message: t('curate.merges.emptyMessage'),
        }}
      >
        {(merges) => <MergeRows merges={merges} />}
      </Listing>
    </Page>
  );
}

export default adminScreen('curate.merges.title', Merges);
