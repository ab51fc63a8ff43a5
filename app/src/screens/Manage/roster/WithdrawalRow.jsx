import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { useConfirmedSave } from '../../../hooks/useConfirmedSave';
import { manageApi } from '../../../services/manage.api';

export function WithdrawalRow({ tournament, team }) {
  const { t } = useTranslation();
  const title = t('manage.withdraw.undo');
  const { onPress } = useConfirmedSave(() => manageApi.reinstate(team.entryId), {
    title,
    message: t('manage.withdraw.undoHint'),
    confirmLabel: t('common.confirm'),
    destructive: false,
  });
  if (team.withdrawn)
    return <ListRow icon="undo" title={title} subtitle={t('tournament.withdrawn')} onPress={onPress} />;
  const params = { tournamentId: tournament.id, teamId: team.id };
  return (
    <ListRow icon="exit-run" title={t('manage.withdraw.title')} to={SCREEN.WithdrawTeam} params={params} />
  );
}
