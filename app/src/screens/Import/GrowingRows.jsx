import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup, Text } from '../../components';

const MORE_ROWS = 50;

/** A long list, a few rows at first. `total` is how many there are, if the server sent only the first. */
export function GrowingRows({ items, total = items.length, first = MORE_ROWS, renderRow }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(first);
  const unsent = total - items.length;
  return (
    <>
      <RowGroup>{items.slice(0, shown).map(renderRow)}</RowGroup>
      {shown < items.length && (
        <Button kind="quiet" onPress={() => setShown(shown + MORE_ROWS)}>
          {t('common.showMore')}
        </Button>
      )}
      {shown >= items.length && unsent > 0 && (
        <Text variant="caption" textAlign="center">
          {t('import.andMore', { count: unsent })}
        </Text>
      )}
    </>
  );
}
