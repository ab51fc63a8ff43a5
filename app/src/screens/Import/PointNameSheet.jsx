import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, OptionSheet, RowGroup, Sheet } from '../../components';
import { directory } from '../../services/history.api';
import { PickSheet, playerRow, useTeamRow } from '../../components/PickSheet';
import { useReview } from './review';

/** Says what a name in the file means: any known team or player, another name in the file, someone new, or nobody. */
export function PointNameSheet({ name: { key, kind, name }, organizationId, onClose }) {
  const { t } = useTranslation();
  const { report, choices, dispatch } = useReview();
  const [picking, setPicking] = useState(null);
  const teamRow = useTeamRow();
  const decide = (value) => dispatch({ type: 'decide', keys: [key], value });
  const inFile = kind === 'team' ? report.teams.new.filter((other) => other.key !== key) : [];

  if (picking === 'archive') {
    const list = directory[kind === 'team' ? 'teams' : 'players'];
    return (
      <PickSheet
        title={name}
        lists={[
          { label: t('import.point.ours'), sourceFor: (filters) => list({ ...filters, organizationId }) },
          { label: t('import.point.everyone'), sourceFor: list },
        ]}
        describe={kind === 'team' ? teamRow : playerRow}
        onPick={({ id }) => decide(id)}
        onClose={onClose}
      />
    );
  }
  if (picking === 'file') {
    const options = inFile.map((other) => ({
      value: other.key,
      label: other.name,
      subtitle: t(`enums.divisionType.${other.type}`),
    }));
    return <OptionSheet visible title={name} options={options} onChange={decide} onClose={onClose} />;
  }

  const answer = (value, icon, title) => (
    <ListRow
      icon={icon}
      title={title}
      chevron={false}
      onPress={() => {
        decide(value);
        onClose();
      }}
    />
  );
  return (
    <Sheet visible title={name} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="archive-outline"
          title={t(`import.point.known.${kind}`)}
          onPress={() => setPicking('archive')}
        />
        {inFile.length > 0 && (
          <ListRow
            icon="file-table-outline"
            title={t('import.point.inFile')}
            onPress={() => setPicking('file')}
          />
        )}
        {answer('new', 'plus-circle-outline', t(`import.asNew.${kind}`))}
        {answer('nobody', 'cancel', t('import.point.nobody'))}
        {key in choices.decisions && answer(undefined, 'undo', t('import.point.reset'))}
      </RowGroup>
    </Sheet>
  );
}
