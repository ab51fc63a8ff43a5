import { useTranslation } from 'react-i18next';
import { Button, Callout, Card, Loadable, Page, Text } from '../../components';
import { cacheKeys } from '../../constants/cacheKeys.constants';
import { describeFailure } from '../../helpers/failure.helper';
import { useGoBack } from '../../hooks/useGoBack';
import { useMergePreviewQuery } from '../../hooks/useMergePreviewQuery';
import { useSave } from '../../hooks/useSave';
import { merge, requestMerge } from '../../services/curate.api';
import { Footnote } from '../../components/Footnote';
import { MergeSide } from './parts/MergeSide';
import { TotalsTable } from './parts/TotalsTable';

const needsConsent = (preview) => preview?.refusal?.code === 'merge_across_owners';

function Preview({ kind, preview, onSwap }) {
  const { t } = useTranslation();
  const { refusal, swapped } = preview;
  return (
    <>
      {refusal && (
        <Callout tone={needsConsent(preview) ? 'info' : 'danger'}>{describeFailure(refusal)}</Callout>
      )}
      <Card gap="s">
        <Text variant="overline">{t('curate.merge.kept')}</Text>
        <MergeSide kind={kind} side={preview.keep} />
        <Text variant="overline" mt="s">
          {t('curate.merge.foldedIn')}
        </Text>
        <MergeSide kind={kind} side={preview.merge} />
        {swapped ? (
          <Text variant="caption">{t('curate.merge.swapped')}</Text>
        ) : (
          <Button kind="quiet" compact icon="swap-vertical" onPress={onSwap}>
            {t('curate.merge.swap')}
          </Button>
        )}
      </Card>
      {(!refusal || needsConsent(preview)) && (
        <>
          <TotalsTable
            kind={kind}
            label={t('curate.merge.title')}
            preview={preview}
            sides={['keep', 'merge', 'result']}
          />
          <Footnote>{t('curate.merge.note', { name: preview.result.name })}</Footnote>
        </>
      )}
    </>
  );
}

export default function MergeScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { kind, keepId, mergeId } = route.params;
  const query = useMergePreviewQuery({ kind, keepId, mergeId });
  const asking = needsConsent(query.data);
  const save = useSave(asking ? requestMerge : merge, {
    invalidates: [cacheKeys.history(), cacheKeys.me()],
    done: t(asking ? 'curate.merge.asked' : 'curate.merge.done'),
    onSuccess: useGoBack(),
  });
  const footer = query.data && (asking || !query.data.refusal) && (
    <Button icon="call-merge" loading={save.isPending} onPress={() => save.mutate({ kind, keepId, mergeId })}>
      {t(asking ? 'curate.merge.ask' : 'curate.merge.confirm')}
    </Button>
  );
  return (
    <Page title={t('curate.merge.title')} footer={footer}>
      <Loadable query={query}>
        {(preview) => (
          <Preview
            kind={kind}
            preview={preview}
            onSwap={() => navigation.setParams({ keepId: mergeId, mergeId: keepId })}
          />
        )}
      </Loadable>
    </Page>
  );
}
