import { groupBy } from 'es-toolkit/array/groupBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, OptionSheet, RowGroup, Section, Text } from '../../components';
import { Columns } from '../../components/Columns';
import { choiceLabel, DoubtCard } from './DoubtCard';
import { useReview } from './review';

const FIRST = 6;
const MORE = 20;
const FEWEST_ANSWERED_TOGETHER = 3;

/** The answers that every one of these doubts offers. */
const sharedChoices = ([first, ...others]) =>
  first.choices.filter(
    ({ value, name }) =>
      !name && others.every(({ choices }) => choices.some((other) => other.value === value)),
  );

function AnswerTogether({ doubts }) {
  const { t } = useTranslation();
  const { dispatch } = useReview();
  const [openKind, setOpenKind] = useState(null);
  const byKind = groupBy(doubts, ({ kind }) => kind);
  const titleOf = (kind) =>
    t('import.together', {
      count: byKind[kind].length,
      kind: t([`import.doubtKind.${kind}`, 'import.doubtKind.other']),
    });
  const kinds = Object.keys(byKind).filter(
    (kind) => byKind[kind].length >= FEWEST_ANSWERED_TOGETHER && sharedChoices(byKind[kind]).length > 1,
  );
  return (
    <>
      <RowGroup>
        {kinds.map((kind) => (
          <ListRow key={kind} icon="check-all" title={titleOf(kind)} onPress={() => setOpenKind(kind)} />
        ))}
      </RowGroup>
      {kinds.includes(openKind) && (
        <OptionSheet
          visible
          title={titleOf(openKind)}
          options={sharedChoices(byKind[openKind]).map((choice) => ({
            value: choice.value,
            label: choiceLabel({ kind: openKind }, choice, t),
          }))}
          // The kind itself answers those that were too many to send.
          onChange={(value) =>
            dispatch({ type: 'decide', keys: [openKind, ...byKind[openKind].map(({ key }) => key)], value })
          }
          onClose={() => setOpenKind(null)}
        />
      )}
    </>
  );
}

/** What the file leaves in doubt. Left alone, each keeps the answer shown; one with none holds up the import. */
export function Doubts() {
  const { t } = useTranslation();
  const { doubts = [], doubtCount = doubts.length } = useReview().report;
  const [shown, setShown] = useState(FIRST);
  if (doubtCount === 0) return null;
  return (
    <Section title={t('import.doubts', { count: doubtCount })}>
      <Text variant="caption">{t('import.doubtsHint')}</Text>
      <AnswerTogether doubts={doubts} />
      <Columns gap="m">
        {doubts.slice(0, shown).map((doubt) => (
          <DoubtCard key={doubt.key} doubt={doubt} />
        ))}
      </Columns>
      {shown < doubts.length && (
        <Button kind="quiet" onPress={() => setShown(shown + MORE)}>
          {t('common.showMore')}
        </Button>
      )}
      {shown >= doubts.length && doubtCount > doubts.length && (
        <Text variant="caption" textAlign="center">
          {t('import.andMore', { count: doubtCount - doubts.length })}
        </Text>
      )}
    </Section>
  );
}
