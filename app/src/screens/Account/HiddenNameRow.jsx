import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native-paper';
import { ListRow } from '../../components';
import { useOwnPlayerQuery } from '../../hooks/useAccountQuery';
import { useSave } from '../../hooks/useSave';
import { updateOwnPlayer } from '../../services/account.api';

export function HiddenNameRow({ playerId }) {
  const { t } = useTranslation();
  const player = useOwnPlayerQuery(playerId);
  const save = useSave((hidden) => updateOwnPlayer(playerId, { hidden }), {
    onSuccess: () => player.refetch(),
  });
  const hidden = save.isPending ? save.variables : Boolean(player.data?.hidden);
  return (
    <ListRow
      icon="eye-off-outline"
      title={t('account.hideName')}
      subtitle={t('account.hideNameHint')}
      right={
        <Switch
          aria-label={t('account.hideName')}
          value={hidden}
          disabled={!player.data || save.isPending}
          onValueChange={(chosen) => save.mutate(chosen)}
        />
      }
    />
  );
}
