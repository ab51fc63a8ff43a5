import { id } from '@ultimate-tracker/rules/fields';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, SelectField } from '../../../components/form';
import { playerOptions, recordOptions } from '../../../helpers/manageForms.helper';
import { teamOf, teamsOf } from '../../../helpers/sides.helper';
import { useCorrectionForm } from '../../../hooks/useCorrectionForm';
import { useFieldChange } from '../../../hooks/useFieldChange';
import { CorrectionSheet } from './CorrectionSheet';

const CREDIT = { scorerId: id.nullable(), assistId: id.nullable() };

function CreditFields({ form, team }) {
  const { t } = useTranslation();
  const players = playerOptions(team.roster);
  return (
    <>
      <SelectField
        form={form}
        name="scorerId"
        label={t('manage.correct.scorer')}
        options={[{ value: null, label: t('manage.correct.unknownScorer') }, ...players]}
      />
      <SelectField
        form={form}
        name="assistId"
        label={t('manage.correct.assist')}
        options={[{ value: null, label: t('manage.correct.noAssist') }, ...players]}
      />
    </>
  );
}

export function AddGoal({ sheet, title, onClose }) {
  const { t } = useTranslation();
  const { game } = sheet;
  const { form, plan } = useCorrectionForm({
    sheet,
    fields: { teamId: id, ...CREDIT },
    defaultValues: { teamId: '', scorerId: null, assistId: null },
    eventsOf: (goal) => [{ type: 'goal', ...goal }],
    onDone: onClose,
  });
  useFieldChange(form, ['teamId'], () => Object.keys(CREDIT).forEach((name) => form.setValue(name, null)));
  const team = teamOf(game, useWatch({ control: form.control, name: 'teamId' }));

  return (
    <CorrectionSheet title={title} game={game} form={form} plan={plan} onClose={onClose}>
      <ChoiceField
        form={form}
        name="teamId"
        label={t('manage.correct.scoringTeam')}
        options={recordOptions(teamsOf(game))}
      />
      {team && <CreditFields form={form} team={team} />}
    </CorrectionSheet>
  );
}

export function AmendGoal({ sheet, title, event, onClose }) {
  const { form } = useCorrectionForm({
    sheet,
    fields: CREDIT,
    defaultValues: { scorerId: event.scorerId, assistId: event.assistId },
    eventsOf: (credit) => [{ type: 'amend', targetEventId: event.id, ...credit }],
    onDone: onClose,
  });
  return (
    <CorrectionSheet title={title} form={form} onClose={onClose}>
      <CreditFields form={form} team={teamOf(sheet.game, event.teamId)} />
    </CorrectionSheet>
  );
}
