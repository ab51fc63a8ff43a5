import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { directory } from '../../services/history.api';
import { PickSheet, playerRow, useTeamRow } from '../../components/PickSheet';

/** Picks one of the `teams` or `players` of the A–Z index, starting with the tournament's organization. */
export function IndexButton({ kind, tournament: { organizationId, organizationName }, onPick }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const teamRow = useTeamRow();
  const title = t(`manage.index.${kind}`);
  const list = (label, scope) => ({
    label,
    sourceFor: (filters) => directory[kind]({ ...filters, ...scope }),
  });
  const lists = [
    ...(organizationId ? [list(organizationName, { organizationId })] : []),
    list(t('common.all')),
  ];
  return (
    <>
      <Button kind="secondary" icon="sort-alphabetical-ascending" onPress={() => setOpen(true)}>
        {title}
      </Button>
      {open && (
        <PickSheet
          title={title}
          lists={lists}
          describe={kind === 'teams' ? teamRow : playerRow}
          onPick={onPick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
