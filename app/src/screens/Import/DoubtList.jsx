import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, OptionSheet, Section, Text } from '../../components';
import { GrowingRows } from './GrowingRows';

const ICON_OF_KIND = { team: 'account-group-outline', player: 'account-outline', division: 'shape-outline' };

function optionsFor({ kind, choices }, t) {
  if (kind === 'division')
    return choices.map(({ value }) => ({ value, label: t(`enums.divisionType.${value}`) }));
  const sameAs = choices.map(({ value, name, team, isNew }) => ({
    value,
    label: t('import.sameAs', { name }),
    subtitle: [team, t(isNew ? 'import.inThisFile' : 'import.inArchive')].filter(Boolean).join(' · '),
  }));
  return [...sameAs, { value: 'new', label: t(`import.asNew.${kind}`) }];
}

function hintFor({ kind, type, team, choices: [likeliest] }, t) {
  if (kind === 'division') return t('import.whoPlays');
  const name =
    likeliest.team && likeliest.team !== team ? `${likeliest.name} (${likeliest.team})` : likeliest.name;
  return [team, type && t(`enums.divisionType.${type}`), t('import.maybe', { name })]
    .filter(Boolean)
    .join(' · ');
}

/** Names that might be someone already known. Left alone, each keeps the choice shown. */
export function DoubtList({ report: { doubts, doubtCount }, decisions, dispatch }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(null);
  if (doubtCount === 0) return null;
  const chosenFor = (doubt) => decisions[doubt.key] ?? doubt.chosen;

  const divisions = doubts.filter(({ kind }) => kind === 'division');
  const everyDivision = divisions.length > 1 && {
    ...divisions[0],
    key: 'everyDivision',
    keys: divisions.map(({ key }) => key),
    name: t('import.everyDivision', { count: divisions.length }),
    chosen: null,
  };

  function renderDoubt(doubt) {
    const chosen = chosenFor(doubt);
    const isNew = chosen === 'new';
    const { label } = optionsFor(doubt, t).find(({ value }) => value === chosen) ?? {};
    const isMatched = !isNew && doubt.kind !== 'division';
    return (
      <ListRow
        key={doubt.key}
        icon={isMatched ? 'check-circle-outline' : ICON_OF_KIND[doubt.kind]}
        title={doubt.name}
        subtitle={isMatched ? label : hintFor(doubt, t)}
        value={isMatched ? null : isNew ? t('import.new') : label}
        onPress={() => setOpen(doubt)}
      />
    );
  }

  return (
    <Section title={t('import.doubts', { count: doubtCount })}>
      <Text variant="caption">{t('import.doubtsHint')}</Text>
      <GrowingRows
        items={everyDivision ? [everyDivision, ...doubts] : doubts}
        total={doubtCount + Number(Boolean(everyDivision))}
        first={5}
        renderRow={renderDoubt}
      />
      {open && (
        <OptionSheet
          visible
          title={open.name}
          options={optionsFor(open, t)}
          value={chosenFor(open)}
          onChange={(value) => dispatch({ type: 'decide', keys: open.keys ?? [open.key], value })}
          onClose={() => setOpen(null)}
        />
      )}
    </Section>
  );
}
