import { useNavigation } from '@react-navigation/native';
import { foldName } from '@ultimate-tracker/rules/names';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, RowGroup, Section, ShowMore } from '../../../components';
import { useDates } from '../../../hooks/useDates';
import { useEveryRow, useSourceRows } from '../../../hooks/useSourceQuery';
import { curated, unmerge } from '../../../services/curate.api';
import { directory, myOrganizations } from '../../../services/history.api';
import { PickSheet, playerRow, useTeamRow } from '../../../components/PickSheet';
import { UndoButton } from './UndoButton';

function MergeRow({ merge: { id, kind, at, keep, merge } }) {
  const { t } = useTranslation();
  const dates = useDates();
  const names = { kept: keep.name, merged: merge.name };
  return (
    <ListRow
      icon={kind === 'team' ? 'shield-outline' : 'account-outline'}
      title={t('curate.merges.row', names)}
      subtitle={dates.date(at)}
      right={<UndoButton undo={() => unmerge(id)} labels="curate.merges" values={names} />}
    />
  );
}

export const MergeRows = ({ merges }) => (
  <RowGroup>
    {merges.map((merge) => (
      <MergeRow key={merge.id} merge={merge} />
    ))}
  </RowGroup>
);

function OtherRecordSheet({ kind, subject, ...sheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const teamRow = useTeamRow();
  const organizations = useEveryRow(myOrganizations);
  const list = kind === 'team' ? 'teams' : 'players';
  return (
    <PickSheet
      {...sheet}
      lists={[
        { label: t('common.all'), sourceFor: directory[list] },
        ...organizations.map(({ id, name }) => ({
          label: name,
          sourceFor: (filters) => curated[list](id, filters),
        })),
      ]}
      describe={kind === 'team' ? teamRow : playerRow}
      except={subject.id}
      firstLetter={foldName(subject.name).match(/^[a-z]/)?.[0]}
      onPick={({ id }) => navigation.navigate(SCREEN.Merge, { kind, keepId: subject.id, mergeId: id })}
    />
  );
}

/** The merges that a team or player is part of, and the way to start another. */
export function MergeSection({ kind, subject }) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const merges = useSourceRows(curated.merges({ subjectId: subject.id }));
  const title = t(`curate.${kind}.mergeWith`);
  return (
    <Section title={t('curate.merges.title')}>
      <MergeRows merges={merges.items} />
      <ShowMore query={merges} />
      <Button kind="secondary" icon="call-merge" onPress={() => setPicking(true)}>
        {title}
      </Button>
      {picking && (
        <OtherRecordSheet kind={kind} subject={subject} title={title} onClose={() => setPicking(false)} />
      )}
    </Section>
  );
}
