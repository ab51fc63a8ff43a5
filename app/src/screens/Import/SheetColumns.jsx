import { FIELDS_BY_KIND, SHEET_KINDS } from '@ultimate-tracker/rules/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, ListRow, OptionSheet, RowGroup } from '../../components';

const UNUSED = '';
const HEADER_ROWS = Array.from({ length: 11 }, (_, row) => row);

/** How one table is read: its kind, and the field in each column. Both can be changed. */
export function SheetColumns({ sheet, isAsked, dispatch }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isAsked);
  const [picking, setPicking] = useState(null);
  const { key, name, title, range, kind, span, headers, examples, columns, missing } = sheet;
  const shownColumns = span.filter((column) => headers[column] || examples[column]);

  const fieldLabel = (field) => (field ? t(`import.field.${field}`) : t('import.unused'));
  const kindLabel = (value) => t(`import.kind.${value ?? 'ignore'}`);
  const fieldIn = (column) => Object.keys(columns).find((field) => columns[field] === column) ?? UNUSED;
  const headerOf = (column) => headers[column] || t('import.columnNumber', { number: column + 1 });

  const pickKind = () =>
    setPicking({
      title: t('import.holds'),
      options: [...SHEET_KINDS, 'ignore'].map((value) => ({ value, label: kindLabel(value) })),
      value: kind ?? 'ignore',
      onChange: (value) => dispatch({ type: 'setKind', sheet, kind: value }),
    });
  const headerLabel = (row) => (row ? t('import.row', { row }) : t('import.noHeader'));
  const pickHeaderRow = () =>
    setPicking({
      title: t('import.headerRow'),
      options: HEADER_ROWS.map((value) => ({ value, label: headerLabel(value) })),
      value: sheet.headerRow,
      onChange: (headerRow) => dispatch({ type: 'setHeaderRow', sheet, headerRow }),
    });
  const pickField = (column) =>
    setPicking({
      title: headerOf(column),
      options: [UNUSED, ...FIELDS_BY_KIND[kind]].map((value) => ({ value, label: fieldLabel(value) })),
      value: fieldIn(column),
      onChange: (field) => dispatch({ type: 'setColumn', sheet, column, field }),
    });

  return (
    <>
      {missing.length > 0 && (
        <Callout tone="warning">
          {t('import.missing', { fields: missing.map(fieldLabel).join(', ') })}
        </Callout>
      )}
      <RowGroup>
        <ListRow
          icon="table"
          title={[name ?? title, range, kindLabel(kind)].filter(Boolean).join(' · ')}
          subtitle={t('import.sheetSize', {
            count: sheet.rows,
            used: Object.keys(columns).length,
            all: shownColumns.length,
          })}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && <ListRow title={t('import.holds')} value={kindLabel(kind)} onPress={pickKind} />}
        {isExpanded && !key.includes('.') && (
          <ListRow
            title={t('import.headerRow')}
            value={headerLabel(sheet.headerRow)}
            onPress={pickHeaderRow}
          />
        )}
        {isExpanded &&
          shownColumns.map((column) => (
            <ListRow
              key={column}
              title={headerOf(column)}
              subtitle={examples[column]}
              value={kind && fieldLabel(fieldIn(column))}
              onPress={kind ? () => pickField(column) : undefined}
            />
          ))}
      </RowGroup>
      {picking && <OptionSheet visible {...picking} onClose={() => setPicking(null)} />}
    </>
  );
}
