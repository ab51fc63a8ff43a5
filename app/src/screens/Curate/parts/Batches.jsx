import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../components';
import { useDates } from '../../../hooks/useDates';
import { useSourceQuery } from '../../../hooks/useSourceQuery';
import { curated, undoBatch } from '../../../services/curate.api';
import { UndoButton } from './UndoButton';

/** The `most` latest merges in bulk, each of which can be undone whole. */
export function Batches({ organizationId, most }) {
  const { t } = useTranslation();
  const dates = useDates();
  const batches = useSourceQuery(curated.batches(organizationId)).data?.batches ?? [];
  return (
    <RowGroup>
      {batches.slice(0, most).map(({ id, at, count }) => (
        <ListRow
          key={id}
          icon="call-merge"
          title={t('curate.batches.row', { count })}
          subtitle={dates.date(at)}
          right={<UndoButton undo={() => undoBatch(id)} labels="curate.batches" />}
        />
      ))}
    </RowGroup>
  );
}
