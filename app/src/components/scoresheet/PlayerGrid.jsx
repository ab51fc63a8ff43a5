import { range } from 'es-toolkit/math/range';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { keyStyles } from '../../styles/console.styles';
import { ShirtKey } from './Key';

/** A player as a cell of the grid. `spoken` says what tapping does. */
export const playerCell = ({ playerId, number, shortName }, cell) => ({
  id: playerId,
  shirt: number,
  name: shortName,
  ...cell,
});

export const addPlayerCell = (t, onPress) => ({
  id: 'add',
  shirt: '+',
  name: t('scoring.add.short'),
  spoken: t('scoring.add.open'),
  tone: 'quiet',
  onPress,
});

/** Rows of equal keys. With `rows`, it has that many and they fill the height; a cell is `ShirtKey`'s props. */
export function PlayerGrid({ cells, columns, rows, padTo = 0 }) {
  // One handler for good, so that a tap draws again only the keys that look different.
  const latest = useRef(cells);
  useLayoutEffect(() => {
    latest.current = cells;
  });
  const press = useCallback((id) => latest.current.find((cell) => cell?.id === id).onPress(), []);

  function cellAt(row, column) {
    const cell = cells[row * columns + column];
    return cell ? (
      <ShirtKey key={column} {...cell} onPress={press} />
    ) : (
      <View key={column} style={keyStyles.gap} />
    );
  }

  return range(rows ?? Math.ceil(Math.max(cells.length, padTo) / columns)).map((row) => (
    <View key={row} style={[keyStyles.row, rows ? keyStyles.stretch : keyStyles.fills]}>
      {range(columns).map((column) => cellAt(row, column))}
    </View>
  ));
}

/** As few columns as keep a whole roster in view on a small phone. */
export const columnsFor = (count) => (count > 20 ? 5 : 4);
