import { useTranslation } from 'react-i18next';
import { Button, Card, Tag } from '../../../components';
import { useSave } from '../../../hooks/useSave';
import { acceptMergeRequest, dropMergeRequest } from '../../../services/curate.api';
import { Choices } from './Choices';
import { MergeSide } from './MergeSide';

/** A merge across two owners, which one has asked for and the other must accept. */
export function MergeRequest({ request: { id, kind, keep, merge, incoming } }) {
  const { t } = useTranslation();
  const accept = useSave(() => acceptMergeRequest(id), { done: t('curate.merge.done') });
  const drop = useSave(() => dropMergeRequest(id));
  return (
    <Card gap="m" testID="merge-request">
      <Tag
        tone={incoming ? 'warning' : 'neutral'}
        label={t(incoming ? 'curate.requests.incoming' : 'curate.requests.outgoing')}
      />
      <MergeSide kind={kind} side={keep} />
      <MergeSide kind={kind} side={merge} />
      <Choices>
        <Button kind="quiet" compact loading={drop.isPending} onPress={() => drop.mutate()}>
          {t(incoming ? 'curate.affiliations.end.ours' : 'curate.affiliations.end.theirs')}
        </Button>
        {incoming && (
          <Button compact loading={accept.isPending} onPress={() => accept.mutate()}>
            {t('curate.merge.confirm')}
          </Button>
        )}
      </Choices>
    </Card>
  );
}
