import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, RowGroup, Section, Sheet } from '../../components';
import { GrowingRows } from './GrowingRows';

/** The rows that are left out, by reason. A repeated game can be kept after all. */
export function SkippedRows({ report: { skipped, skippedCounts, warnings, sheets }, keepRows, dispatch }) {
  const { t, i18n } = useTranslation();
  const [openCode, setOpenCode] = useState(null);
  const counts = Object.entries({ ...skippedCounts, bad_value: warnings.length }).filter(
    ([, count]) => count > 0,
  );
  if (counts.length === 0 && keepRows.length === 0) return null;

  const nameOfRow = ({ sheet, row }) =>
    [sheets.length > 1 && sheets[sheet].name, t('import.row', { row })].filter(Boolean).join(' · ');
  function toggleKeep(row) {
    if (keepRows.includes(row) || skippedCounts[openCode] === 1) setOpenCode(null);
    dispatch({ type: 'toggleKeep', row });
  }
  const keepButton = (key, label) => (
    <Button kind="quiet" compact onPress={() => toggleKeep(key)}>
      {label}
    </Button>
  );

  const renderSkipped = (skip, index) => (
    <ListRow
      key={`${skip.sheet}:${skip.row}:${index}`}
      title={[nameOfRow(skip), skip.label].filter(Boolean).join(' · ')}
      subtitle={
        skip.value && t([`import.skipDetail.${skip.code}`, 'import.skipDetail.value'], { value: skip.value })
      }
      right={skip.keep && !keepRows.includes(skip.keep) && keepButton(skip.keep, t('import.keepBoth'))}
    />
  );

  return (
    <Section title={t('import.skipped')}>
      <RowGroup>
        {counts.map(([code, count]) => (
          <ListRow
            key={code}
            title={t(`import.skip.${code}`)}
            value={count.toLocaleString(i18n.language)}
            onPress={() => setOpenCode(code)}
          />
        ))}
        {keepRows.map((key) => {
          const [sheet, row] = key.split(':');
          const title = nameOfRow({ sheet, row });
          return (
            <ListRow
              key={key}
              title={title}
              subtitle={t('import.kept')}
              right={keepButton(key, t('import.skipAgain'))}
            />
          );
        })}
      </RowGroup>
      {counts.some(([code]) => code === openCode) && (
        <Sheet visible title={t(`import.skip.${openCode}`)} onClose={() => setOpenCode(null)}>
          <GrowingRows
            items={[...skipped, ...warnings].filter(({ code }) => code === openCode)}
            total={skippedCounts[openCode]}
            renderRow={renderSkipped}
          />
        </Sheet>
      )}
    </Section>
  );
}
