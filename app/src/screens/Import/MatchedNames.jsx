import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Pills, RowGroup, Section, Sheet } from '../../components';
import { GrowingRows } from './GrowingRows';
import { useReview } from './review';

const SUBJECTS = ['tournaments', 'teams', 'players'];

function NameSheet({ title, names, onPoint, onClose }) {
  const { t } = useTranslation();
  const groups = ['matched', 'new'].filter((group) => names[`${group}Count`] > 0);
  const [group, setGroup] = useState(groups[0]);

  function renderName({ key, name, written, type, team, season }, index) {
    const details = [
      season,
      team,
      type && t(`enums.divisionType.${type}`),
      written && written !== name && t('import.writtenAs', { name: written }),
    ];
    const onPress = key && (() => onPoint({ key, name: written }));
    return (
      <ListRow key={index} title={name} subtitle={details.filter(Boolean).join(' · ')} onPress={onPress} />
    );
  }
  return (
    <Sheet visible tall title={title} onClose={onClose}>
      <Pills
        label={title}
        options={groups.map((value) => ({
          value,
          label: t(`import.names.${value}`, { count: names[`${value}Count`] }),
        }))}
        value={group}
        onChange={setGroup}
      />
      <GrowingRows key={group} items={names[group]} total={names[`${group}Count`]} renderRow={renderName} />
    </Sheet>
  );
}

/** Which of the file's tournaments, teams and players the archive already has. Any can be pointed elsewhere. */
export function MatchedNames() {
  const { t } = useTranslation();
  const { report, pointName } = useReview();
  const [open, setOpen] = useState(null);
  const subjects = SUBJECTS.filter((subject) => report[subject].matchedCount + report[subject].newCount > 0);
  if (subjects.length === 0) return null;

  function point(name) {
    pointName({ ...name, kind: open === 'teams' ? 'team' : 'player' });
    setOpen(null);
  }
  return (
    <Section title={t('import.names.title')}>
      <RowGroup>
        {subjects.map((subject) => (
          <ListRow
            key={subject}
            title={t(`import.names.${subject}`)}
            subtitle={['matched', 'new']
              .map((group) => t(`import.names.${group}`, { count: report[subject][`${group}Count`] }))
              .join(' · ')}
            onPress={() => setOpen(subject)}
          />
        ))}
      </RowGroup>
      {open && (
        <NameSheet
          title={t(`import.names.${open}`)}
          names={report[open]}
          onPoint={point}
          onClose={() => setOpen(null)}
        />
      )}
    </Section>
  );
}
