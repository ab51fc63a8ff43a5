import { inboxBox } from '@ultimate-tracker/rules/curation';
import { useTranslation } from 'react-i18next';
import { Page, TopTabs } from '../../components';
import { useLinkedChoice } from '../../hooks/useLinkedChoice';
import { curated } from '../../services/curate.api';
import { Listing } from '../../components/Listing';
import { RequestCard } from './parts/RequestCard';

export default function InboxScreen() {
  const { t } = useTranslation();
  const [box, setBox] = useLinkedChoice('box', inboxBox.options);
  const options = inboxBox.options.map((value) => ({ value, label: t(`curate.inbox.${value}.tab`) }));
  return (
    <Page
      narrow
      title={t('curate.inbox.title')}
      top={<TopTabs options={options} value={box} onChange={setBox} />}
      contentKey={box}
    >
      <Listing
        source={curated.inbox(box)}
        empty={{
          icon: 'inbox-outline',
          title: t(`curate.inbox.${box}.empty`),
          message: t(`curate.inbox.${box}.emptyMessage`),
        }}
      >
        {(requests) =>
          requests.map((request) => (
            <RequestCard key={request.kind + request.id} box={box} request={request} />
          ))
        }
      </Listing>
    </Page>
  );
}
