import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '../../components';
import { Input } from '../../components/Input';
import { useConfirmDiscard } from '../../hooks/useLeaveGuard';
import { rowKeyOf, useReview } from './review';
import { useRowName } from './SourceCells';

/** Reads a row's cells as other text, or leaves the row out. The file itself is not changed. */
export function FixRowSheet({ source, onClose }) {
  const { t } = useTranslation();
  const { report, choices, dispatch } = useReview();
  const confirmDiscard = useConfirmDiscard();
  const [typed, setTyped] = useState({});
  const address = `${source.sheet}:${source.row}`;
  const cells = report.cells[address];
  const { span, headers, columns } = report.sheets.find(({ key }) => key === source.table);
  const isSkipped = choices.skipRows.includes(rowKeyOf(source));
  const isDirty = Object.keys(typed).length > 0;
  const overflow = [...cells.keys()].filter(
    (column) => column > span.at(-1) && source.code === 'extra_cells',
  );

  function finish(action) {
    dispatch(action);
    onClose();
  }
  const edits = Object.fromEntries(
    Object.entries(typed).map(([column, text]) => [`${address}:${column}`, text]),
  );
  async function close() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  return (
    <Sheet visible title={useRowName()(source)} locked={isDirty} onClose={close}>
      <Text variant="caption">{t('import.fix.hint')}</Text>
      {[...span, ...overflow]
        .filter((column) => cells[column] || Object.values(columns).includes(column))
        .map((column) => (
          <Input
            key={column}
            label={headers[column] || t('import.columnNumber', { number: column + 1 })}
            value={typed[column] ?? cells[column] ?? ''}
            maxLength={400}
            autoCorrect={false}
            onChangeText={(text) => setTyped({ ...typed, [column]: text })}
          />
        ))}
      <Button disabled={!isDirty} onPress={() => finish({ type: 'edit', edits })}>
        {t('import.fix.save')}
      </Button>
      <Button kind="secondary" onPress={() => finish({ type: 'toggleSkip', row: rowKeyOf(source) })}>
        {t(isSkipped ? 'import.fix.include' : 'import.fix.skip')}
      </Button>
    </Sheet>
  );
}
