import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { syncStatus } from '../../helpers/syncStatus.helper';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Key, KeyRow } from './Key';

const BANNER_TONES = { neutral: 'onBoard', warning: 'warning', danger: 'danger' };

export const TopBar = memo(function TopBar({ view, onShow }) {
  const { t } = useTranslation();
  const { headline, tone, icon, note } = syncStatus(view, { isOnline: useIsOnline(), t });
  return (
    <KeyRow>
      <Key tone="onBoard" icon="chevron-left" spoken={t('scoring.leave')} onPress={useGoBack()} />
      <Key
        tone={BANNER_TONES[tone]}
        icon={icon}
        label={headline}
        detail={note}
        grow={1}
        size="small"
        onPress={() => onShow('sync')}
      />
      <Key
        tone="onBoard"
        icon="format-list-numbered"
        spoken={t('game.log.title')}
        onPress={() => onShow('log')}
      />
    </KeyRow>
  );
});
