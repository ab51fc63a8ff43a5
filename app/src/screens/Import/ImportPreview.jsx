import { useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Button, Callout, EmptyView, Page, Section, Skeleton, Text } from '../../components';
import { Columns } from '../../components/Columns';
import { describeFailure } from '../../helpers/failure.helper';
import { useImportPreviewQuery } from '../../hooks/useImportQuery';
import { useConfirmDiscard, useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSave } from '../../hooks/useSave';
import { importSettingsReducer, NO_IMPORT_SETTINGS } from '../../reducers/importSettings.reducer';
import { beginImport } from '../../services/imports.api';
import { AddedCounts } from './AddedCounts';
import { Doubts } from './Doubts';
import { FileAnswers } from './FileAnswers';
import { FinalPools } from './FinalPools';
import { FixRowSheet } from './FixRowSheet';
import { HistoryPreview } from './HistoryPreview';
import { MatchedNames } from './MatchedNames';
import { PointNameSheet } from './PointNameSheet';
import { ReviewContext, useReview } from './review';
import { SheetColumns } from './SheetColumns';
import { SkippedRows } from './SkippedRows';

// A trial run that failed for one of these reasons may work the next time; any other needs another file.
const PASSING_STATUSES = [0, 401, 408, 429];

function Findings() {
  const { t } = useTranslation();
  const { report, choices, dispatch } = useReview();
  const { already_there: same = 0, differs = 0 } = report.skippedCounts;
  return (
    <>
      <HistoryPreview />
      <FinalPools pools={report.finalPoolChoices} chosen={choices.finalPools} dispatch={dispatch} />
      <Section title={t('import.willAdd')}>
        <AddedCounts added={report.added} />
        {!Object.values(report.added).some(Boolean) && <Callout>{t('import.nothingNew')}</Callout>}
        {same + differs > 0 && <Text color="muted">{t('import.compared', { same, differs })}</Text>}
        {report.spiritWithoutGame > 0 && (
          <Callout tone="warning">
            {t('import.spiritWithoutGame', { count: report.spiritWithoutGame })}
          </Callout>
        )}
      </Section>
      <Columns>
        <MatchedNames />
        <SkippedRows />
      </Columns>
    </>
  );
}

function Tables({ isAsked }) {
  const { t } = useTranslation();
  const { report, dispatch } = useReview();
  return (
    <Section title={t('import.columns')}>
      {report.sheets
        .filter(({ rows }) => rows > 0)
        .map((sheet) => (
          <SheetColumns key={sheet.key} sheet={sheet} isAsked={isAsked} dispatch={dispatch} />
        ))}
    </Section>
  );
}

/** What a file would add, with the questions and choices that change it. Nothing is written until Import. */
export function ImportPreview({ organizationId, file, onStarted, onDiscard }) {
  const { t } = useTranslation();
  const [settings, dispatch] = useReducer(importSettingsReducer, NO_IMPORT_SETTINGS);
  const preview = useImportPreviewQuery(organizationId, file, settings);
  const start = useSave(() => beginImport(organizationId, file, settings), {
    quiet: true,
    onSuccess: onStarted,
  });
  const [fixing, fixRow] = useState(null);
  const [pointing, pointName] = useState(null);
  const hasChoices = settings !== NO_IMPORT_SETTINGS;
  const confirmDiscard = useConfirmDiscard();
  useLeaveGuard(hasChoices);

  async function discard() {
    if (!hasChoices || (await confirmDiscard())) onDiscard();
  }

  const { data: reply, error } = preview;
  const questions = reply?.questions ?? [];
  const hasReport = Boolean(reply?.added);
  const canRetry =
    PASSING_STATUSES.includes(error?.status) || error?.status >= 500 || error?.code === 'invalid_input';
  const retry = { label: t('common.retry'), onPress: () => preview.refetch() };
  const anotherFile = { label: t('import.anotherFile'), onPress: discard };

  const footer = hasReport && (
    <>
      {start.error && <Callout tone="danger">{describeFailure(start.error)}</Callout>}
      <Button
        loading={start.isPending || preview.isFetching}
        disabled={reply.openCount > 0}
        onPress={() => start.mutate()}
      >
        {t(
          preview.isFetching
            ? 'import.checking'
            : reply.openCount > 0
              ? 'import.answerFirst'
              : 'import.start',
          {
            count: reply.openCount,
          },
        )}
      </Button>
    </>
  );

  return (
    <Page
      title={t('import.previewTitle')}
      subtitle={file.name}
      actions={[{ icon: 'close', ...anotherFile }]}
      footer={footer}
      narrow={!hasReport}
    >
      {error && (
        <EmptyView
          icon="file-alert-outline"
          title={t('import.unreadable')}
          message={t([`errors.${error.code}`, 'errors.unknown'], {
            row: error.body?.error?.row,
          })}
          action={canRetry ? retry : anotherFile}
        />
      )}
      {!reply && !error && (
        <Box gap="m">
          <Text color="muted">{t(preview.isPaused ? 'errors.network' : 'import.reading')}</Text>
          <Skeleton />
        </Box>
      )}
      {questions.includes('columns') && <Callout tone="warning">{t('errors.needs_columns')}</Callout>}
      {!questions.includes('columns') && (
        <FileAnswers
          reply={reply}
          answers={settings.answers}
          isBusy={preview.isFetching}
          onAnswer={(answers) => dispatch({ type: 'answer', answers })}
        />
      )}
      {reply && (
        <ReviewContext value={{ report: reply, choices: settings.choices, dispatch, fixRow, pointName }}>
          {reply.warnings
            ?.filter(({ code }) => code === 'unread_table')
            .map(({ table, value }) => (
              <Callout key={table} tone="warning">
                {t('import.unreadTable', { name: value })}
              </Callout>
            ))}
          <Doubts />
          {hasReport && <Findings />}
          <Tables isAsked={questions.includes('columns')} />
          {fixing && hasReport && <FixRowSheet source={fixing} onClose={() => fixRow(null)} />}
          {pointing && hasReport && (
            <PointNameSheet name={pointing} organizationId={organizationId} onClose={() => pointName(null)} />
          )}
        </ReviewContext>
      )}
    </Page>
  );
}
