import { id } from '@ultimate-tracker/rules/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup, Section, Text } from '../../../components';
import { ChoiceField } from '../../../components/form';
import { useFeedback } from '../../../context/Feedback.context';
import { recordOptions } from '../../../helpers/manageForms.helper';
import { teamOf, teamsOf } from '../../../helpers/sides.helper';
import { useCorrectionForm } from '../../../hooks/useCorrectionForm';
import { useEventText } from '../../../hooks/useEventText';
import { useSave } from '../../../hooks/useSave';
import { manageApi } from '../../../services/manage.api';
import { CheckRow } from '../CheckRow';
import { CorrectionSheet } from './CorrectionSheet';

/** Events that name a team which has since left the game need to be told which team took its place. */
function Adoption({ sheet, events, onClose }) {
  const { t } = useTranslation();
  const { game } = sheet;
  const replacedIds = [...new Set(events.map(({ teamId }) => teamId))].filter(
    (teamId) => teamId && !teamOf(game, teamId),
  );
  const { form, plan } = useCorrectionForm({
    sheet,
    fields: Object.fromEntries(replacedIds.map((teamId) => [teamId, id])),
    eventsOf: (teamIds) =>
      events.map((event) => ({ ...event, teamId: teamIds[event.teamId] ?? event.teamId })),
    send: ({ reason, ...teamIds }) =>
      manageApi.adoptRefused(game.id, { reason, teamIds, eventIds: events.map((event) => event.id) }),
    onDone: onClose,
  });

  return (
    <CorrectionSheet
      title={t('manage.refused.adopt', { count: events.length })}
      game={game}
      form={form}
      plan={plan}
      onClose={onClose}
    >
      {replacedIds.map((teamId) => (
        <ChoiceField
          key={teamId}
          form={form}
          name={teamId}
          label={t('manage.refused.replacedTeam', {
            count: events.filter((event) => event.teamId === teamId).length,
          })}
          options={recordOptions(teamsOf(game))}
        />
      ))}
    </CorrectionSheet>
  );
}

export function RefusedEvents({ sheet, events }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const describe = useEventText(sheet.game, [...sheet.log, ...events]);
  const [leftOutIds, setLeftOutIds] = useState([]);
  const [adopting, setAdopting] = useState(null);
  const dismissal = useSave((eventIds) => manageApi.dismissRefused(sheet.game.id, eventIds));
  const chosen = events.filter((event) => !leftOutIds.includes(event.id));
  const count = chosen.length;

  async function dismiss() {
    const question = {
      title: t('manage.refused.dismiss', { count }),
      message: t('manage.refused.dismissHint'),
    };
    if (await confirm({ ...question, confirmLabel: t('common.confirm'), destructive: true })) {
      dismissal.mutate(chosen.map((event) => event.id));
    }
  }

  return (
    <Section title={t('manage.refused.title')}>
      <Text color="muted">{t('manage.refused.intro')}</Text>
      <RowGroup>
        {events.map((event) => (
          <CheckRow
            key={event.id}
            title={describe(event)}
            subtitle={t([`manage.refused.why.${event.code}`, 'manage.refused.why.other'])}
            checked={chosen.includes(event)}
            onChange={(wanted) =>
              setLeftOutIds(
                wanted ? leftOutIds.filter((other) => other !== event.id) : [...leftOutIds, event.id],
              )
            }
          />
        ))}
      </RowGroup>
      <Button disabled={count === 0} onPress={() => setAdopting(chosen)}>
        {t('manage.refused.adopt', { count })}
      </Button>
      <Button kind="quiet" disabled={count === 0} loading={dismissal.isPending} onPress={dismiss}>
        {t('manage.refused.dismiss', { count })}
      </Button>
      {adopting && <Adoption sheet={sheet} events={adopting} onClose={() => setAdopting(null)} />}
    </Section>
  );
}
