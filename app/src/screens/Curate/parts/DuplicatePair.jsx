import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Box, Button, Card, Tag } from '../../../components';
import { useSave } from '../../../hooks/useSave';
import { dismissDuplicate, merge } from '../../../services/curate.api';
import { Choices } from './Choices';
import { MergeSide } from './MergeSide';

const AGAINST = new Set(['same_tournament', 'rival_teams', 'other_namesakes', 'other_club']);

export function DuplicatePair({
  organizationId,
  pair: { kind, a, b, evidence, sure, canMerge },
  navigation,
}) {
  const { t } = useTranslation();
  const [kept, added] = a.tournaments >= b.tournaments ? [a, b] : [b, a];
  const pair = { kind, keepId: kept.id, mergeId: added.id };
  const dismiss = useSave(() => dismissDuplicate(organizationId, { kind, ids: [a.id, b.id] }), {
    done: t('curate.duplicates.dismissed'),
  });
  const join = useSave(() => merge(pair), { done: t('curate.merge.done') });
  return (
    <Card gap="m" testID="duplicate-pair">
      <Box flexDirection="row" flexWrap="wrap" gap="xs">
        {sure && <Tag tone="success" icon="check" label={t('curate.duplicates.sure')} />}
        {evidence.map((item) => (
          <Tag
            key={item.kind}
            tone={AGAINST.has(item.kind) ? 'warning' : 'neutral'}
            label={t(`curate.duplicates.evidence.${item.kind}`, { value: item.value })}
          />
        ))}
      </Box>
      <MergeSide kind={kind} side={kept} />
      <MergeSide kind={kind} side={added} />
      <Choices>
        <Button kind="quiet" compact loading={dismiss.isPending} onPress={() => dismiss.mutate()}>
          {t('curate.duplicates.different')}
        </Button>
        <Button
          kind={canMerge ? 'quiet' : 'secondary'}
          compact
          onPress={() => navigation.navigate(SCREEN.Merge, pair)}
        >
          {t('curate.duplicates.review')}
        </Button>
        {canMerge && (
          <Button kind="secondary" compact loading={join.isPending} onPress={() => join.mutate()}>
            {t('curate.merge.confirm')}
          </Button>
        )}
      </Choices>
    </Card>
  );
}
