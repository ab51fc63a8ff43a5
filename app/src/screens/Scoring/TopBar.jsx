import { useNavigation } from '@react-navigation/native';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { canMend } from '../../helpers/consoleStep.helper';
import { syncStatus } from '../../helpers/syncStatus.helper';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Key, KeyRow } from '../../components/scoresheet/Key';

const BANNER_TONES = { neutral: 'onBoard', warning: 'warning', danger: 'danger' };

export const TopBar = memo(function TopBar({ view, actions }) {
  const { t } = useTranslation();
  const { headline, tone, icon, note } = syncStatus(view, { isOnline: useIsOnline(), t });
  const navigation = useNavigation();
  const halfIsOnOffer = view.state.halfDue && canMend(view);
  const openPoints = () =>
    canMend(view)
      ? actions.begin({ kind: 'points' })
      : navigation.popTo(SCREEN.Game, { gameId: view.gameId });
  return (
    <KeyRow>
      <Key tone="onBoard" icon="chevron-left" spoken={t('scoring.leave')} onPress={useGoBack()} />
      <Key
        tone={BANNER_TONES[tone]}
        dense
        icon={halfIsOnOffer ? undefined : icon}
        label={headline}
        detail={note}
        grow={1}
        size="small"
        onPress={() => actions.show('sync')}
      />
      {halfIsOnOffer && (
        <Key
          tone="warning"
          dense
          size="small"
          label={t('scoring.half.short')}
          spoken={t('scoring.half.offer')}
          onPress={() => actions.begin({ kind: 'half' })}
        />
      )}
      <Key tone="onBoard" icon="playlist-edit" spoken={t('game.log.title')} onPress={openPoints} />
    </KeyRow>
  );
});
