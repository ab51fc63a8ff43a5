import { score } from '@ultimate-tracker/rules/eventInputs';
import { id } from '@ultimate-tracker/rules/fields';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components';
import { ChoiceField, NumberField } from '../../../components/form';
import { recordOptions } from '../../../helpers/manageForms.helper';
import { teamsOf } from '../../../helpers/sides.helper';
import { useCorrectionForm } from '../../../hooks/useCorrectionForm';
import { FieldPair } from '../FieldPair';
import { CorrectionSheet } from './CorrectionSheet';

const BOTH_TEAMS = 'both';

export function PaperResult({ sheet, title, onClose }) {
  const { t } = useTranslation();
  const { game } = sheet;
  const { form, plan } = useCorrectionForm({
    sheet,
    fields: { scoreA: score, scoreB: score },
    defaultValues: { scoreA: '', scoreB: '', reason: t('manage.correct.paperReason') },
    eventsOf: (scores) => [{ type: 'result', ...scores }],
    onDone: onClose,
  });
  return (
    <CorrectionSheet title={title} game={game} form={form} plan={plan} onClose={onClose}>
      <FieldPair>
        <NumberField form={form} name="scoreA" label={game.teamA.name} />
        <NumberField form={form} name="scoreB" label={game.teamB.name} />
      </FieldPair>
    </CorrectionSheet>
  );
}

export function Forfeit({ sheet, title, onClose }) {
  const { t } = useTranslation();
  const { game } = sheet;
  const { form, plan } = useCorrectionForm({
    sheet,
    fields: { teamId: id },
    defaultValues: { teamId: '' },
    eventsOf: ({ teamId }) => [{ type: 'forfeit', teamId: teamId === BOTH_TEAMS ? null : teamId }],
    onDone: onClose,
  });
  const options = [
    ...recordOptions(teamsOf(game)),
    { value: BOTH_TEAMS, label: t('manage.correct.bothTeams') },
  ];
  return (
    <CorrectionSheet title={title} game={game} form={form} plan={plan} onClose={onClose}>
      <ChoiceField form={form} name="teamId" label={t('manage.correct.forfeitingTeam')} options={options} />
    </CorrectionSheet>
  );
}

/** A correction whose events are known already, so that it needs only its reason. */
export function SetEvents({ sheet, title, summary, events, reopens = false, onClose }) {
  const { form, plan } = useCorrectionForm({
    sheet,
    defaultValues: { reopen: reopens },
    eventsOf: () => events,
    onDone: onClose,
  });
  return (
    <CorrectionSheet
      title={title}
      game={sheet.game}
      form={form}
      plan={plan}
      reopens={reopens}
      onClose={onClose}
    >
      {summary && <Text weight="semibold">{summary}</Text>}
    </CorrectionSheet>
  );
}
