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

/** Rows of equal keys. With `rows`, it has that many and they fill the height; a cell is `ShirtKey`'s props. */
export function PlayerGrid({ cells, columns, rows }) {
  const places = (count) => Array.from({ length: count }, (_, index) => index);

  function cellAt(row, column) {
    const { id, ...cell } = cells[row * columns + column] ?? {};
    return id ? <ShirtKey key={column} {...cell} /> : <View key={column} style={keyStyles.gap} />;
  }

  return places(rows ?? Math.ceil(cells.length / columns)).map((row) => (
    <View key={row} style={[keyStyles.row, rows && keyStyles.stretch]}>
      {places(columns).map((column) => cellAt(row, column))}
    </View>
  ));
}
