import { identityKind } from '@ultimate-tracker/rules/curation';
import { useTranslation } from 'react-i18next';
import { Button, Card, Page, TopTabs } from '../../components';
import { useLinkedChoice } from '../../hooks/useLinkedChoice';
import { useSave } from '../../hooks/useSave';
import { curated, dismissDuplicate } from '../../services/curate.api';
import { Listing } from '../History/parts/Listing';
import { Choices } from './parts/Choices';
import { adminScreen } from './parts/Editable';
import { MergeSide } from './parts/MergeSide';

function Pair({ organizationId, pair: { kind, a, b }, navigation }) {
  const { t } = useTranslation();
  const dismiss = useSave(() => dismissDuplicate(organizationId, { kind, ids: [a.id, b.id] }), {
    done: t('curate.duplicates.dismissed'),
  });
  const [keep, merge] = a.tournaments >= b.tournaments ? [a, b] : [b, a];
  return (
    <Card gap="m" testID="duplicate-pair">
      <MergeSide kind={kind} side={keep} />
      <MergeSide kind={kind} side={merge} />
      <Choices>
        <Button kind="quiet" compact loading={dismiss.isPending} onPress={() => dismiss.mutate()}>
          {t('curate.duplicates.different')}
        </Button>
        <Button
          kind="secondary"
          compact
          onPress={() => navigation.navigate('Merge', { kind, keepId: keep.id, mergeId: merge.id })}
        >
          {t('curate.duplicates.review')}
        </Button>
      </Choices>
    </Card>
  );
}

function Duplicates({ organization, header, navigation }) {
  const { t } = useTranslation();
  const [kind, setKind] = useLinkedChoice('kind', identityKind.options);
  const options = identityKind.options.map((value) => ({ value, label: t(`history.tabs.${value}s`) }));
  return (
    <Page {...header} top={<TopTabs options={options} value={kind} onChange={setKind} />} contentKey={kind}>
      <Listing
        source={curated.duplicates(organization.id, kind)}
        empty={{
          icon: 'check-all',
          title: t('curate.duplicates.empty'),
          message: t('curate.duplicates.emptyMessage'),
        }}
      >
        {(pairs) =>
          pairs.map((pair) => (
            <Pair
              key={pair.a.id + pair.b.id}
              organizationId={organization.id}
              pair={pair}
              navigation={navigation}
            />
          ))
        }
      </Listing>
    </Page>
  );
}

export default adminScreen('curate.menu.duplicates.title', Duplicates);
