import { moveEarlier, proposeReview, toggleVersion } from '@ultimate-tracker/rules/proposal';
import { reviewOf } from '@ultimate-tracker/rules/settle';
import { uniq } from 'es-toolkit/array/uniq';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { stateAfter } from '../../helpers/corrections.helper';
import { playersById, teamOf } from '../../helpers/sides.helper';
import { useDates } from '../../hooks/useDates';
import { useEventText } from '../../hooks/useEventText';
import { keyStyles } from '../../styles/console.styles';
import { Icon } from '../Icon';
import { Box, Text } from '../primitives';
import { Key, KeyFrame, KeyRow, KeyText } from './Key';
import { Step } from './Step';

const scoreline = ({ scoreA, scoreB }) => `${scoreA}–${scoreB}`;

/** Makes `wordsFor(row, version, phone)`: a headline and a second line for what one phone recorded. */
function useWords(game, log) {
  const { t } = useTranslation();
  const { time } = useDates();
  const describe = useEventText(game, log);
  const players = playersById(game);
  return (row, { goal, items }, phone) => {
    const { event } = items.at(-1);
    const when = time(event.createdAt, game.timeZone);
    if (row.isChange) return [describe(event), `${phone}, ${when}`];
    if (!goal) return [t('scoring.review.noGoal', { count: items.length }), describe(event)];
    const names = [goal.scorerId, goal.assistId].map((id) => players.get(id)?.name).filter(Boolean);
    return [`${teamOf(game, goal.teamId).name}, ${when}`, names.join(' · ') || t('game.unknownScorer')];
  };
}

function Version({ words: [headline, detail], phone, selected, onPress }) {
  const tone = selected ? 'attack' : onPress ? 'plain' : 'off';
  return (
    <KeyFrame
      tone={tone}
      spoken={`${phone}: ${headline}: ${detail}`}
      selected={selected}
      disabled={!onPress}
      style={keyStyles.version}
      onPress={onPress}
    >
      {onPress && (
        <Icon
          name={selected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={18}
          color={selected ? 'onSky' : 'muted'}
        />
      )}
      <Box flex={1}>
        <KeyText tone={tone} lines={0} style={keyStyles.name}>
          {headline}
        </KeyText>
        <KeyText tone={tone} lines={0} style={[keyStyles.detail, keyStyles.centred]}>
          {detail}
        </KeyText>
      </Box>
    </KeyFrame>
  );
}

/** Lays what each phone recorded of one stretch side by side, with the likeliest outcome already ticked. */
export function ReviewPanel({ game, log, state, deviceId, onSettle, otherKey }) {
  const { t } = useTranslation();
  const wordsFor = useWords(game, log);
  const proposed = useMemo(() => ({ log, state, rows: proposeReview(log, state) }), [log, state]);
  // Once someone has changed the proposal, events that arrive no longer replace it.
  const [edited, setEdited] = useState(null);
  const draft = edited ?? proposed;
  const { rows } = draft;
  const setRows = (changed) => setEdited({ ...draft, rows: changed });
  const review = reviewOf(draft.log, draft.state, rows);
  const after = stateAfter({ game, log, state }, [review]);

  const deviceIds = uniq(rows.flatMap(({ versions }) => versions.map((version) => version.deviceId)));
  const phoneOf = (id) =>
    id === deviceId
      ? t('scoring.review.thisPhone')
      : t('scoring.review.phone', { number: deviceIds.indexOf(id) + 1 });
  const isPoint = (row) => row?.versions.some(({ goal }) => goal);

  // A change takes the whole width, and only phones with points get a column.
  const columnIds = deviceIds.filter((id) =>
    rows.some((row) => !row.isChange && row.versions.some((version) => version.deviceId === id)),
  );

  function cellsOf(row) {
    return (row.isChange ? [row.versions[0].deviceId] : columnIds).flatMap((id) => {
      const versions = row.versions.filter((version) => version.deviceId === id);
      if (versions.length === 0) return <View key={id} style={keyStyles.gap} />;
      return versions.map((version) => (
        <Version
          key={`${id} ${version.strand}`}
          words={wordsFor(row, version, phoneOf(id))}
          phone={phoneOf(id)}
          selected={version.strand === row.chosen}
          onPress={
            version.goal || !isPoint(row) ? () => setRows(toggleVersion(rows, row, version)) : undefined
          }
        />
      ));
    });
  }

  function sideOf(row, index) {
    const point = after.points.find(({ eventId }) => row.versions.some(({ goal }) => goal?.id === eventId));
    const moves = isPoint(row) && isPoint(rows[index - 1]);
    const tone = moves ? 'quiet' : 'bare';
    const score = point ? scoreline(point) : '';
    return (
      <KeyFrame
        tone={tone}
        spoken={t('scoring.review.earlier', { score })}
        disabled={!moves}
        onPress={() => setRows(moveEarlier(rows, row))}
      >
        {moves && <Icon name="arrow-up" size={20} color="ink" />}
        <KeyText tone={tone} style={keyStyles.name}>
          {score}
        </KeyText>
      </KeyFrame>
    );
  }

  function accept() {
    setEdited(null);
    onSettle([review]);
  }
  const keys = (
    <KeyRow>
      {otherKey}
      <Key
        tone="chosen"
        label={t('scoring.review.accept', { score: scoreline(after) })}
        grow={1}
        onPress={accept}
      />
    </KeyRow>
  );
  return (
    <Step title={t('scoring.review.title')} keys={keys}>
      <Text variant="caption" px="xs">
        {t('scoring.review.message')}
      </Text>
      <Box flexDirection="row" style={keyStyles.besideKey}>
        {columnIds.map((id) => (
          <Text key={id} variant="label" flex={1} textAlign="center">
            {phoneOf(id)}
          </Text>
        ))}
      </Box>
      {rows.map((row, index) => (
        <KeyRow key={row.id}>
          {cellsOf(row)}
          {sideOf(row, index)}
        </KeyRow>
      ))}
    </Step>
  );
}
