import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Button, Card, Icon, ListRow, Pill, Tag, Text } from '../../components';
import { useReview } from './review';
import { SourceCells } from './SourceCells';

const ROWS_SHOWN = 3;
const FIRST_CHOICES = 4;
const isPresent = (value) => value != null && value !== false && value !== '';

export function choiceLabel({ kind }, { value, name }, t) {
  if (kind === 'division') return t(`enums.divisionType.${value}`);
  if (kind === 'team' || kind === 'player')
    return name ? t('import.sameAs', { name }) : t(`import.asNew.${kind}`);
  return name ?? t(`import.choice.${kind}.${value}`);
}

function choiceHint({ kind }, { value, name, detail, team, number, isNew, evidence = [] }, t) {
  if (kind === 'encoding') return value;
  const isRecord = Boolean(name) && (kind === 'team' || kind === 'player');
  return [
    detail,
    team,
    number >= 0 && `#${number}`,
    isRecord && t(isNew ? 'import.inThisFile' : 'import.inArchive'),
    ...evidence.map((reason) => t(`import.evidence.${reason}`)),
  ]
    .filter(isPresent)
    .join(' · ');
}

function ChoiceRows({ doubt, chosen, onChoose }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const { choices } = doubt;
  const shown = choices.filter(
    ({ value }, index) => showsAll || index < FIRST_CHOICES || value === chosen || value === 'new',
  );
  return (
    <>
      {shown.map((choice) => (
        <ListRow
          key={choice.value}
          role="radio"
          aria-checked={choice.value === chosen}
          left={<Icon name={choice.value === chosen ? 'radiobox-marked' : 'radiobox-blank'} color="accent" />}
          title={choiceLabel(doubt, choice, t)}
          subtitle={choiceHint(doubt, choice, t)}
          chevron={false}
          pl="none"
          minHeight={44}
          py="xs"
          onPress={() => onChoose(choice.value)}
        />
      ))}
      {shown.length < choices.length && (
        <Button kind="quiet" compact onPress={() => setShowsAll(true)}>
          {t('common.showMore')}
        </Button>
      )}
    </>
  );
}

/** One question, with the rows that raise it and its likely answers. */
export function DoubtCard({ doubt }) {
  const { t } = useTranslation();
  const { choices, dispatch, pointName } = useReview();
  const { key, kind, name, rows, field, fields = [], holds, team } = doubt;
  const chosen = choices.decisions[key] ?? doubt.chosen;
  const onChoose = (value) => dispatch({ type: 'decide', keys: [key], value });
  const question = t(`import.doubt.${kind}`, {
    name: team ? `${name} (${team})` : name,
    detail: doubt.detail,
    stored: doubt.stored,
    field: field && t(`import.field.${field}`),
    figures: fields.map((each) => t([`import.figure.${each}`, `import.field.${each}`])).join(' · '),
    holds: holds && t(`import.kind.${holds}`),
  });
  const canPoint = ['team', 'player', 'notATeam'].includes(kind);
  const point = () => pointName({ key: doubt.nameKey ?? key, kind: kind === 'player' ? kind : 'team', name });

  return (
    <Card gap="s">
      {chosen === null && <Tag tone="warning" icon="alert-outline" label={t('import.needsAnswer')} />}
      <Text weight="semibold">{question}</Text>
      {rows.length > 0 && (
        <Box>
          {rows.slice(0, ROWS_SHOWN).map((source, index) => (
            <SourceCells key={index} source={source} />
          ))}
          {rows.length > ROWS_SHOWN && (
            <Text variant="caption">
              {t('import.alsoRows', {
                rows: rows
                  .slice(ROWS_SHOWN)
                  .map(({ row }) => row)
                  .join(', '),
              })}
            </Text>
          )}
        </Box>
      )}
      <Box role="radiogroup" aria-label={question}>
        {doubt.choices.some((choice) => choice.name) ? (
          <ChoiceRows doubt={doubt} chosen={chosen} onChoose={onChoose} />
        ) : (
          <Box flexDirection="row" flexWrap="wrap" columnGap="s">
            {doubt.choices.map((choice) => (
              <Pill
                key={choice.value}
                label={choiceLabel(doubt, choice, t)}
                selected={choice.value === chosen}
                onPress={() => onChoose(choice.value)}
              />
            ))}
          </Box>
        )}
      </Box>
      {canPoint && (
        <Button kind="quiet" compact onPress={point}>
          {t('import.point.other')}
        </Button>
      )}
    </Card>
  );
}
