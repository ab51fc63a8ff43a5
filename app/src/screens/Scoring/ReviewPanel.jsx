import { settleOverlap } from '@ultimate-tracker/rules/overlap';
import { replay } from '@ultimate-tracker/rules/replay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Card, Text } from '../../components';
import { useFeedback } from '../../context/Feedback.context';
import { useDates } from '../../hooks/useDates';
import { useEventText } from '../../hooks/useEventText';
import { Key } from './Key';

const SHOWN_AT_FIRST = 3;

function scoreAfter(settlement, { game, log, state }) {
  const tried = settlement.map((event, index) => ({
    ...event,
    id: `trial-${index}`,
    seq: state.nextSeq + index,
  }));
  const { scoreA, scoreB } = replay([...log, ...tried], game);
  return `${scoreA}–${scoreB}`;
}

function Branch({ title, events, game, children }) {
  const { t } = useTranslation();
  const describe = useEventText(game);
  const { time } = useDates();
  const [showsAll, setShowsAll] = useState(false);
  const hidden = showsAll ? 0 : Math.max(0, events.length - SHOWN_AT_FIRST);
  return (
    <Card gap="s" p="m">
      <Box flexDirection="row" justifyContent="space-between" gap="s">
        <Text variant="subheading">{title}</Text>
        <Text variant="caption">
          {t('scoring.review.from', { count: events.length, time: time(events[0].createdAt, game.timeZone) })}
        </Text>
      </Box>
      <Box gap="xxs">
        {events.slice(0, events.length - hidden).map((event) => (
          <Text key={event.id} variant="caption" color="ink">
            {describe(event)}
          </Text>
        ))}
      </Box>
      {hidden > 0 && (
        <Key
          tone="quiet"
          size="small"
          label={t('scoring.review.showMore', { count: hidden })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {children}
    </Card>
  );
}

/** Lets someone keep one device's events, or all, where several recorded the same stretch of a game. */
export function ReviewPanel({ game, log, state, deviceId, busy, onSettle }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { overlap } = state;

  function choice(label, keptDeviceId, tone) {
    const settlement = settleOverlap(overlap, log, keptDeviceId);
    const detail = t('scoring.review.leaves', { score: scoreAfter(settlement, { game, log, state }) });
    async function settle() {
      const message = `${detail}. ${t(keptDeviceId ? 'scoring.review.othersVoided' : 'scoring.review.allCount')}`;
      if (await confirm({ title: label, message, confirmLabel: t('scoring.review.confirm') }))
        onSettle(settlement);
    }
    return <Key tone={tone} label={label} detail={detail} disabled={busy} onPress={settle} />;
  }

  return (
    <Box gap="s">
      <Box px="xs">
        <Text variant="heading" role="heading">
          {t('scoring.review.title')}
        </Text>
        <Text color="muted">{t('scoring.review.message')}</Text>
      </Box>
      {overlap.branches.map((branch, index) => {
        const own = branch.deviceId === deviceId;
        const number = index + 1;
        const eventIds = new Set(branch.eventIds);
        return (
          <Branch
            key={branch.deviceId}
            title={own ? t('scoring.review.thisPhone') : t('scoring.review.phone', { number })}
            events={log.filter((event) => eventIds.has(event.id))}
            game={game}
          >
            {choice(
              own ? t('scoring.review.keepThis') : t('scoring.review.keep', { number }),
              branch.deviceId,
              'attack',
            )}
          </Branch>
        );
      })}
      {choice(t('scoring.review.keepAll'), null, 'plain')}
    </Box>
  );
}
