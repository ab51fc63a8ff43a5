import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, IconAction, ListRow, Pills, RowGroup, Section } from '../../../components';
import { closesGame } from '../../../helpers/corrections.helper';
import { enumOptions } from '../../../helpers/manageForms.helper';
import { useDates } from '../../../hooks/useDates';
import { useEventText } from '../../../hooks/useEventText';

const VIEWS = {
  score: (event) => event.type === 'goal' || closesGame(event),
  all: () => true,
};

/** The events that count, latest first, each with the way to void it, and a goal with the way to credit it anew. */
export function StandingEvents({ sheet: { game, log, state }, onAmend, onVoid }) {
  const { t } = useTranslation();
  const dates = useDates();
  const describe = useEventText(game, log);
  const [view, setView] = useState('score');
  const scoreAfter = new Map(
    state.points.map(({ eventId, scoreA, scoreB }) => [eventId, `${scoreA}–${scoreB}`]),
  );
  const detailsOf = ({ id, createdAt, reason }) =>
    [scoreAfter.get(id), dates.time(createdAt, game.timeZone), reason].filter(Boolean).join(' · ');

  return (
    <Section title={t('manage.correct.events')}>
      <Pills
        options={enumOptions(Object.keys(VIEWS), (value) => t(`manage.correct.views.${value}`))}
        value={view}
        onChange={setView}
      />
      <RowGroup>
        {state.standing
          .filter(VIEWS[view])
          .reverse()
          .map((event) => {
            const text = describe(event);
            const named = { event: [text, scoreAfter.get(event.id)].filter(Boolean).join(', ') };
            return (
              <ListRow
                key={event.id}
                title={text}
                subtitle={detailsOf(event)}
                right={
                  <Box flexDirection="row">
                    {event.type === 'goal' && (
                      <IconAction
                        icon="pencil-outline"
                        label={t('manage.correct.amendNamed', named)}
                        onPress={() => onAmend(event)}
                      />
                    )}
                    <IconAction
                      icon="close-circle-outline"
                      color="danger"
                      label={t('manage.correct.voidNamed', named)}
                      onPress={() => onVoid(event, named.event)}
                    />
                  </Box>
                }
              />
            );
          })}
      </RowGroup>
    </Section>
  );
}
