import { useTranslation } from 'react-i18next';
import { Page } from '../../components';
import { useEveryRow } from '../../hooks/useSourceQuery';
import { curated } from '../../services/curate.api';
import { Listing } from '../History/parts/Listing';
import { adminScreen } from './parts/Editable';
import { MergeRequest } from './parts/MergeRequest';
import { MergeRows } from './parts/merges';

function Merges({ organization, header }) {
  const { t } = useTranslation();
  const requests = useEveryRow(curated.mergeRequests);
  return (
    <Page {...header}>
      {requests.map((request) => (
        <MergeRequest key={request.id} request={request} />
      ))}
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
