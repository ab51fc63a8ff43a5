import { Icon, ListRow } from '../../components';

/** A row that is ticked on and off. `as` is another kind of row that takes `ListRow`'s props. */
export function CheckRow({ as: Row = ListRow, checked, onChange, ...row }) {
  return (
    <Row
      role="checkbox"
      aria-checked={checked}
      chevron={false}
      value={
        <Icon
          name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={checked ? 'accent' : 'outline'}
        />
      }
      onPress={() => onChange(!checked)}
      {...row}
    />
  );
}
