import { ListRow } from '../../../components';
import { dotted, editionName } from '../../../helpers/figures.helper';
import { PlaceBadge } from './badges';
import { toEntry } from '@ultimate-tracker/rules/tables/columns';

/** Where a team finished, under its name of that day. It opens that team's roster and games there. */
export const FinishRow = ({ finish, ...row }) => (
  <ListRow
    {...toEntry(finish)}
    left={<PlaceBadge place={finish.place} />}
    title={editionName(finish)}
    subtitle={dotted(finish.name, finish.divisionName)}
    {...row}
  />
);
