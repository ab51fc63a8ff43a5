import { useTranslation } from 'react-i18next';
import { Page } from '../../components';
import { curated } from '../../services/curate.api';
import { Listing } from '../History/parts/Listing';
import { MergeRequest } from './parts/MergeRequest';

export default function MergeRequestsScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('curate.requests.title')}>
      <Listing
        source={curated.mergeRequests}
        empty={{
          icon: 'call-merge',
          title: t('curate.requests.empty'),
          message: t('curate.requests.emptyMessage'),
        }}
      >
        {(requests) => requests.map((request) => <MergeRequest key={request.id} request={request} />)}
      </Listing>
    </Page>
  );
}
