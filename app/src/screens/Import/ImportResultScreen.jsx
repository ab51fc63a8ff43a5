import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Box, Button, Callout, Card, ListRow, Loadable, Page, Section, Text } from '../../components';
import { useFeedback } from '../../context/Feedback.context';
import { describeFailure } from '../../helpers/failure.helper';
import { isUnderWay, useImportQuery } from '../../hooks/useImportQuery';
import { useSave } from '../../hooks/useSave';
import { beginUndo } from '../../services/imports.api';
import { AddedCounts } from './AddedCounts';
import { GrowingRows } from './GrowingRows';

function Progress({ record: { status, progress } }) {
  const { t } = useTranslation();
  const percent = Math.floor(progress * 100);
  const label = t(`import.status.${status}`);
  return (
    <Card gap="m">
      <Box flexDirection="row" justifyContent="space-between">
        <Text variant="subheading">{label}</Text>
        <Text variant="figure">{`${percent} %`}</Text>
      </Box>
      <Box
        role="progressbar"
        aria-label={label}
        aria-valuenow={percent}
        height={8}
        borderRadius="pill"
        bg="sunken"
      >
        <Box width={`${percent}%`} minWidth={8} height={8} borderRadius="pill" bg="accent" />
      </Box>
      <Text variant="caption">{t('import.keepsGoing')}</Text>
    </Card>
  );
}

function Imported({ record, navigation }) {
  const { t } = useTranslation();
  const { added, skippedCount, tournaments, tournamentCount, organizationId } = record;
  return (
    <>
      <Callout tone="success">
        {[
          t(Object.values(added).some(Boolean) ? 'import.done' : 'import.doneNothingNew'),
          skippedCount > 0 && t('import.skippedRows', { count: skippedCount }),
        ]
          .filter(Boolean)
          .join(' ')}
      </Callout>
      <AddedCounts added={added} />
      <Button icon="history" onPress={() => navigation.navigate(SCREEN.Organization, { organizationId })}>
        {t('import.seeHistory')}
      </Button>
      {tournamentCount > 0 && (
        <Section title={t('import.names.tournaments')}>
          <GrowingRows
            items={tournaments}
            total={tournamentCount}
            first={5}
            renderRow={({ id, name, season }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={season}
                to={SCREEN.Tournament}
                params={{ tournamentId: id }}
                right={
                  added.rosterEntries > 0 && (
                    <Button
                      kind="quiet"
                      compact
                      onPress={() => navigation.navigate(SCREEN.ImportedTotals, { tournamentId: id })}
                    >
                      {t('import.totals.edit')}
                    </Button>
                  )
                }
              />
            )}
          />
        </Section>
      )}
    </>
  );
}

function TakenBack({ record: { status, kept = {}, organizationId }, navigation }) {
  const { t } = useTranslation();
  const undone = Object.keys(kept).length > 0 ? 'import.undoneExceptUsed' : 'import.undone';
  return (
    <>
      {status === 'failed' ? (
        <Callout tone="danger">{t('import.failed')}</Callout>
      ) : (
        <Callout>{t(undone)}</Callout>
      )}
      <Button
        kind="secondary"
        icon="upload"
        onPress={() => navigation.popTo(SCREEN.Import, { organizationId })}
      >
        {t('import.importAnother')}
      </Button>
    </>
  );
}

function UndoButton({ importId, navigation }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const undo = useSave(() => beginUndo(importId), { quiet: true });
  const later = undo.error?.body?.error?.later;
  const openLater = later && {
    label: t('import.openLater', { name: later.fileName }),
    onPress: () => navigation.push(SCREEN.ImportResult, { importId: later.id }),
  };

  async function askThenUndo() {
    const question = { title: t('import.undoTitle'), message: t('import.undoMessage') };
    if (await confirm({ ...question, confirmLabel: t('common.undo'), destructive: true })) undo.mutate();
  }
  return (
    <>
      {undo.error && (
        <Callout tone="danger" action={openLater}>
          {describeFailure(undo.error)}
        </Callout>
      )}
      <Button kind="danger" icon="undo" loading={undo.isPending} onPress={askThenUndo}>
        {t('import.undo')}
      </Button>
    </>
  );
}

export default function ImportResultScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { importId } = route.params;
  const query = useImportQuery(importId);

  function renderRecord(record) {
    if (isUnderWay(record)) return <Progress record={record} />;
    if (record.status !== 'done') return <TakenBack record={record} navigation={navigation} />;
    return (
      <>
        <Imported record={record} navigation={navigation} />
        <UndoButton importId={importId} navigation={navigation} />
      </>
    );
  }

  return (
    <Page narrow title={t('import.resultTitle')} subtitle={query.data?.fileName} onRefresh={query.refetch}>
      <Loadable query={query}>{renderRecord}</Loadable>
    </Page>
  );
}
