import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { eventDescriber } from '../helpers/eventText.helper';

export function useEventText(game, log) {
  const { t } = useTranslation();
  return useMemo(() => eventDescriber({ game, log, t }), [game, log, t]);
}
