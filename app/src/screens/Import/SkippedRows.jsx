import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, RowGroup, Section, Sheet } from '../../components';
import { GrowingRows } from './GrowingRows';
import { rowKeyOf, useReview } from './review';
import { useRowName } from './SourceCells';

/** The rows and cells that are left out, by reason. Each can be fixed, or kept after all. */
export function SkippedRows() {
  const { t, i18n } = useTranslation();
  const { report, choices, dispatch, fixRow } = useReview();
  const { skipped, skippedCounts, warnings, warningCounts, sheets, cells } = report;
  const rowName = useRowName();
  const [openCode, setOpenCode] = useState(null);
  const counts = { ...skippedCounts, ...warningCounts };
  const columns = sheets.filter(({ kind }) => kind).flatMap(({ leftOut }) => leftOut);
  if (Object.keys(counts).length + columns.length + choices.keepRows.length === 0) return null;

  function button(label, action) {
    function press() {
      if (counts[openCode] === 1) setOpenCode(null);
      dispatch(action);
    }
    return (
      <Button kind="quiet" compact onPress={press}>
        {label}
      </Button>
    );
  }
  function remedyFor(skip) {
    const { code, keep, key } = skip;
    if (keep)
      return button(t(code === 'placeholder' ? 'import.keepName' : 'import.keepBoth'), {
        type: 'toggleKeep',
        row: keep,
      });
    if (key)
      return button(t('import.keepName'), {
        type: 'decide',
        keys: [key],
        value: key.startsWith('team') && !(key in choices.decisions) ? 'new' : undefined,
      });
    const isSkipped = choices.skipRows.includes(rowKeyOf(skip));
    return isSkipped && button(t('import.fix.include'), { type: 'toggleSkip', row: rowKeyOf(skip) });
  }
  function fix(skip) {
    setOpenCode(null);
    fixRow(skip);
  }
  const renderSkipped = (skip, index) => (
    <ListRow
      key={`${rowKeyOf(skip)}:${index}`}
      title={[rowName(skip), skip.label].filter(Boolean).join(' · ')}
      subtitle={
        skip.value
          ? t([`import.skipDetail.${skip.code}`, 'import.skipDetail.value'], { value: skip.value })
          : cells[`${skip.sheet}:${skip.row}`]?.filter(Boolean).join(' · ')
      }
      onPress={cells[`${skip.sheet}:${skip.row}`] && (() => fix(skip))}
      right={remedyFor(skip)}
    />
  );

  return (
    <Section title={t('import.skipped')}>
      <RowGroup>
        {Object.entries(counts).map(([code, count]) => (
          <ListRow
            key={code}
            title={t(`import.skip.${code}`)}
            value={count.toLocaleString(i18n.language)}
            onPress={() => setOpenCode(code)}
          />
        ))}
        {columns.length > 0 && (
          <ListRow
            title={t('import.unusedColumns')}
            subtitle={columns
              .map(({ header, column }) => header || t('import.columnNumber', { number: column + 1 }))
              .join(', ')}
          />
        )}
        {choices.keepRows.map((key) => {
          const [table, row] = key.split(':');
          return (
            <ListRow
              key={key}
              title={rowName({ sheet: Number.parseInt(table), row })}
              subtitle={t('import.kept')}
              right={button(t('import.skipAgain'), { type: 'toggleKeep', row: key })}
            />
          );
        })}
      </RowGroup>
      {openCode in counts && (
        <Sheet visible title={t(`import.skip.${openCode}`)} onClose={() => setOpenCode(null)}>
          <GrowingRows
            items={[...skipped, ...warnings].filter(({ code }) => code === openCode)}
            total={counts[openCode]}
            renderRow={renderSkipped}
          />
        </Sheet>
      )}
    </Section>
  );
}
