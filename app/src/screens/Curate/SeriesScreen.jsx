import { seriesChange } from '@ultimate-tracker/rules/organizations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, ListRow, Page, RowGroup } from '../../components';
import { FormSheet, TextField, useSchemaForm } from '../../components/form';
import { renameSeries } from '../../services/curate.api';
import { adminScreen } from './parts/Editable';

function RenameSheet({ series, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: seriesChange,
    defaultValues: { name: series.name },
    save: (values) => renameSeries(series.id, values),
    onSaved: onClose,
  });
  return (
    <FormSheet title={t('curate.series.rename')} form={form} onClose={onClose}>
      <TextField form={form} name="name" label={t('common.name')} />
    </FormSheet>
  );
}

function SeriesList({ organization, header }) {
  const { t } = useTranslation();
  const [renaming, setRenaming] = useState(null);
  return (
    <Page {...header}>
      {organization.series.length === 0 && (
        <EmptyView
          icon="trophy-variant-outline"
          title={t('curate.series.empty')}
          message={t('curate.series.emptyMessage')}
        />
      )}
      <RowGroup>
        {organization.series.map((series) => (
          <ListRow
            key={series.id}
            icon="pencil-outline"
            title={series.name}
            subtitle={t('history.count.editions', { count: series.editions })}
            onPress={() => setRenaming(series)}
          />
        ))}
      </RowGroup>
      {renaming && <RenameSheet series={renaming} onClose={() => setRenaming(null)} />}
    </Page>
  );
}

export default adminScreen('curate.menu.series.title', SeriesList);
