import { withdrawalSchema } from '@ultimate-tracker/rules/timetable';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components';
import { ChoiceField } from '../../../components/form';
import { enumOptions } from '../../../helpers/manageForms.helper';
import { useGoBack } from '../../../hooks/useGoBack';
import { manageApi } from '../../../services/manage.api';
import { ForTeam } from '../ForTeam';
import { PreviewedChange, usePreviewedChange } from './PreviewedChange';

function WithdrawForm({ tournament, team }) {
  const { t } = useTranslation();
  const change = usePreviewedChange({
    schema: withdrawalSchema,
    defaultValues: { unplayed: 'forfeit' },
    guard: false,
    send: (input) => manageApi.withdraw(team.entryId, input),
    done: t('manage.withdraw.done', team),
    onDone: useGoBack(),
  });

  return (
    <PreviewedChange
      change={change}
      tournament={tournament}
      title={t('manage.withdraw.title')}
      subtitle={team.name}
      confirmLabel={t('manage.withdraw.confirm', team)}
    >
      <Text color="muted">{t('manage.withdraw.intro')}</Text>
      <ChoiceField
        form={change.form}
        name="unplayed"
        label={t('manage.withdraw.unplayed')}
        hint={t('manage.withdraw.unplayedHint')}
        options={enumOptions(['forfeit', 'cancel'], (value) => t(`manage.withdraw.ways.${value}`))}
      />
    </PreviewedChange>
  );
}

export default function WithdrawTeamScreen() {
  const { t } = useTranslation();
  return <ForTeam title={t('manage.withdraw.title')}>{(entered) => <WithdrawForm {...entered} />}</ForTeam>;
}
