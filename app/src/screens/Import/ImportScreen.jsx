import { MAX_IMPORT_MEGABYTES } from '@ultimate-tracker/rules/imports';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  EmptyView,
  ListRow,
  Loadable,
  Page,
  RowGroup,
  Section,
  ShowMore,
  Text,
} from '../../components';
import { useFeedback } from '../../context/Feedback.context';
import { pickDocument } from '../../helpers/files.helper';
import { useDates } from '../../hooks/useDates';
import { useImportsQuery } from '../../hooks/useImportQuery';
import { ImportPreview } from './ImportPreview';
import { ImportStatusTag } from './ImportStatusTag';

export default function ImportScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { notify } = useFeedback();
  const dates = useDates();
  const { organizationId } = route.params;
  const imports = useImportsQuery(organizationId);
  const [file, setFile] = useState(null);
  const open = (importId) => navigation.navigate(SCREEN.ImportResult, { importId });

  async function chooseFile() {
    const picked = await pickDocument();
    if (picked?.size > MAX_IMPORT_MEGABYTES * 1024 * 1024) notify(t('errors.import_too_large'));
    else setFile(picked);
  }

  function showStarted({ id }) {
    setFile(null);
    open(id);
  }

  if (file) {
    return (
      <ImportPreview
        organizationId={organizationId}
        file={file}
        onStarted={showStarted}
        onDiscard={() => setFile(null)}
      />
    );
  }
  return (
    <Page title={t('import.title')} onRefresh={imports.refetch}>
      <Loadable query={imports}>
        {() => (
          <>
            <Card>
              <EmptyView
                icon="file-table-outline"
                title={t('import.introTitle')}
                message={t('import.intro')}
                action={{ label: t('import.chooseFile'), icon: 'upload', onPress: chooseFile }}
              />
              <Text variant="caption" textAlign="center">
                {t('import.formats', { megabytes: MAX_IMPORT_MEGABYTES })}
              </Text>
            </Card>
            {imports.items.length > 0 && (
              <Section title={t('import.past')}>
                <RowGroup>
                  {imports.items.map(({ id, fileName, createdAt, status }) => (
                    <ListRow
                      key={id}
                      title={fileName}
                      subtitle={dates.dateTime(createdAt)}
                      right={<ImportStatusTag status={status} />}
                      onPress={() => open(id)}
                    />
                  ))}
                </RowGroup>
                <ShowMore query={imports} />
              </Section>
            )}
          </>
        )}
      </Loadable>
    </Page>
  );
}
