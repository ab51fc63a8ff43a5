import { importedTotals } from '@ultimate-tracker/rules/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, ListRow, Loadable, Page, Pills, RowGroup, ShowMore, Text } from '../../components';
import { FormSheet, NumberField, useSchemaForm } from '../../components/form';
import { useImportedTotalsQuery } from '../../hooks/useImportQuery';
import { saveImportedTotals } from '../../services/imports.api';

const FIGURES = Object.keys(importedTotals.shape);
const labelOf = (figure, t) => t(`import.field.${figure === 'games' ? 'played' : figure}`);

function TotalsSheet({ player, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: importedTotals,
    defaultValues: Object.fromEntries(FIGURES.map((figure) => [figure, player[figure] ?? ''])),
    save: (totals) => saveImportedTotals(player.id, totals),
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={player.name} onClose={onClose}>
      <Text variant="caption">{t('import.totals.blank')}</Text>
      {FIGURES.map((figure) => (
        <NumberField key={figure} form={form} name={figure} label={labelOf(figure, t)} />
      ))}
    </FormSheet>
  );
}

export default function ImportedTotalsScreen({ route }) {
  const { t } = useTranslation();
  const [teamId, setTeamId] = useState();
  const [editing, setEditing] = useState(null);
  const query = useImportedTotalsQuery(route.params.tournamentId, teamId);
  const teams = query.firstPage?.teams ?? [];

  function describe(player) {
    const known = FIGURES.filter((figure) => player[figure] !== null);
    return (
      known.map((figure) => `${labelOf(figure, t)} ${player[figure]}`).join(' · ') || t('import.totals.none')
    );
  }
  const renderTeam = () => (
    <>
      <Text color="muted">{t('import.totals.hint')}</Text>
      <Pills
        label={t('import.names.teams')}
        options={teams.map(({ id, name }) => ({ value: id, label: name }))}
        value={teamId ?? teams[0].id}
        onChange={setTeamId}
      />
      <RowGroup>
        {query.items.map((player) => (
          <ListRow
            key={player.id}
            title={player.name}
            subtitle={describe(player)}
            value={player.number === null ? null : `#${player.number}`}
            onPress={() => setEditing(player)}
          />
        ))}
      </RowGroup>
      <ShowMore query={query} />
    </>
  );
  const renderEmpty = () => (
    <EmptyView
      icon="account-group-outline"
      title={t('import.totals.empty')}
      message={t('import.totals.emptyHint')}
    />
  );

  return (
    <Page narrow title={t('import.totals.title')} onRefresh={query.refetch}>
      <Loadable query={query}>{teams.length > 0 ? renderTeam : renderEmpty}</Loadable>
      {editing && <TotalsSheet player={editing} onClose={() => setEditing(null)} />}
    </Page>
  );
}
