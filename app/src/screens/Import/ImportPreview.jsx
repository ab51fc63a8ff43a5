import { useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Button, Callout, EmptyView, Page, Section, Skeleton, Text } from '../../components';
import { describeFailure } from '../../helpers/failure.helper';
import { useImportPreviewQuery } from '../../hooks/useImportQuery';
import { useConfirmDiscard, useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSave } from '../../hooks/useSave';
import { importSettingsReducer, NO_IMPORT_SETTINGS } from '../../reducers/importSettings.reducer';
import { beginImport } from '../../services/imports.api';
import { AddedCounts } from './AddedCounts';
import { DoubtList } from './DoubtList';
import { FileAnswers } from './FileAnswers';
import { FinalPools } from './FinalPools';
import { MatchedNames } from './MatchedNames';
import { SheetColumns } from './SheetColumns';
import { SkippedRows } from './SkippedRows';

// A trial run that failed for one of these reasons may work the next time; any other needs another file.
const PASSING_STATUSES = [0, 401, 408, 429];

function Findings({ report, choices, dispatch }) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('import.willAdd')}>
        <AddedCounts added={report.added} />
        {!Object.values(report.added).some(Boolean) && <Callout>{t('import.nothingNew')}</Callout>}
        {report.spiritWithoutGame > 0 && (
          <Callout tone="warning">
            {t('import.spiritWithoutGame', { count: report.spiritWithoutGame })}
          </Callout>
        )}
      </Section>
      <DoubtList report={report} decisions={choices.decisions} dispatch={dispatch} />
      <FinalPools pools={report.finalPoolChoices} chosen={choices.finalPools} dispatch={dispatch} />
      <SkippedRows report={report} keepRows={choices.keepRows} dispatch={dispatch} />
      <MatchedNames report={report} />
    </>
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
      <Button loading={start.isPending || preview.isFetching} onPress={() => start.mutate()}>
        {t(preview.isFetching ? 'import.checking' : 'import.start')}
      </Button>
    </>
  );

  return (
    <Page
      title={t('import.previewTitle')}
      subtitle={file.name}
      actions={[{ icon: 'close', ...anotherFile }]}
      footer={footer}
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
      {hasReport && <Findings report={reply} choices={settings.choices} dispatch={dispatch} />}
      {reply && (
        <Section title={t('import.columns')}>
          {reply.sheets
            .filter(({ headers }) => headers.length > 0)
            .map((sheet) => (
              <SheetColumns
                key={sheet.index}
                sheet={sheet}
                isAsked={questions.includes('columns')}
                dispatch={dispatch}
              />
            ))}
        </Section>
      )}
    </Page>
  );
}
