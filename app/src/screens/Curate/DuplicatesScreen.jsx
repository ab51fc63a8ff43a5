import { identityKind } from '@ultimate-tracker/rules/curation';
import { useTranslation } from 'react-i18next';
import { Button, Callout, EmptyView, Loadable, Page, ShowMore, TopTabs } from '../../components';
import { useConfirmedSave } from '../../hooks/useConfirmedSave';
import { useLinkedChoice } from '../../hooks/useLinkedChoice';
import { useSourceRows } from '../../hooks/useSourceQuery';
import { curated, mergeSurePairs } from '../../services/curate.api';
import { Batches } from './parts/Batches';
import { DuplicatePair } from './parts/DuplicatePair';
import { adminScreen } from './parts/Editable';

const WHILE_CHECKING_MS = 500;
const whileChecking = ({ state }) => Boolean(state.data?.pages[0].checking) && WHILE_CHECKING_MS;

function MergeSureButton({ organizationId, kind, count, onFailure }) {
  const { t } = useTranslation();
  const label = t('curate.duplicates.mergeSure', { count });
  async function mergeAll() {
    try {
      return await mergeSurePairs(organizationId, { kind, expected: count });
    } catch (error) {
      onFailure();
      throw error;
    }
  }
  const question = {
    title: label,
    message: t(`curate.duplicates.sureMessage.${kind}`),
    confirmLabel: t('curate.merge.confirm'),
    destructive: false,
  };
  return (
    <Button icon="call-merge" {...useConfirmedSave(mergeAll, question, { done: t('curate.merge.done') })}>
      {label}
    </Button>
  );
}

function Duplicates({ organization: { id }, header, navigation }) {
  const { t } = useTranslation();
  const [kind, setKind] = useLinkedChoice('kind', identityKind.options);
  const options = identityKind.options.map((value) => ({ value, label: t(`history.tabs.${value}s`) }));
  const query = useSourceRows(curated.duplicates(id, kind), { refetchInterval: whileChecking });
  const { sureCount, checking } = query.firstPage ?? {};
  const footer = sureCount > 0 && !checking && (
    <MergeSureButton organizationId={id} kind={kind} count={sureCount} onFailure={query.refetch} />
  );
  return (
    <Page
      {...header}
      narrow
      top={<TopTabs options={options} value={kind} onChange={setKind} />}
      contentKey={kind}
      footer={footer}
    >
      <Batches organizationId={id} most={1} />
      {checking && <Callout>{t('curate.duplicates.checking')}</Callout>}
      <Loadable query={query}>
        {() =>
          query.items.length === 0 && !checking ? (
            <EmptyView
              icon="check-all"
              title={t('curate.duplicates.empty')}
              message={t('curate.duplicates.emptyMessage')}
            />
          ) : (
            query.items.map((pair) => (
              <DuplicatePair
                key={pair.a.id + pair.b.id}
                organizationId={id}
                pair={pair}
                navigation={navigation}
              />
            ))
          )
        }
      </Loadable>
      <ShowMore query={query} />
    </Page>
  );
}

export default adminScreen('curate.menu.duplicates.title', Duplicates);
