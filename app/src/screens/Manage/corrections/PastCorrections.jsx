import { isCorrection } from '@ultimate-tracker/rules/events';
import { useTranslation } from 'react-i18next';
import { IconAction, ListRow, RowGroup, Section } from '../../../components';
import { useCorrectionReasons } from '../../../hooks/useCorrectionReasons';
import { useDates } from '../../../hooks/useDates';
import { useEventText } from '../../../hooks/useEventText';

const isDecision = (event) => isCorrection(event) || event.type === 'end' || event.type === 'review';

/** The corrections, reviews and endings that still hold, latest first, each with the way to take it back. */
export function PastCorrections({ sheet: { game, log, state }, onVoid }) {
  const { t } = useTranslation();
  const { time } = useDates();
  const describe = useEventText(game, log);
  const reasons = useCorrectionReasons(game, log);
  const decisions = state.inForce.filter(isDecision).reverse();
  if (decisions.length === 0) return null;

  return (
    <Section title={t('game.correct.past')}>
      <RowGroup>
        {decisions.map((event) => (
          <ListRow
            key={event.id}
            title={describe(event)}
            subtitle={[time(event.createdAt, game.timeZone), reasons[event.id]].filter(Boolean).join(' · ')}
            right={
              <IconAction
                icon="close-circle-outline"
                color="danger"
                label={t('game.correct.takeBackNamed', { event: describe(event) })}
                onPress={() => onVoid(event)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
