import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { regionalVariant } from '../config/i18n';
import { datesIn } from '../helpers/calendar.helper';

export function useDates() {
  const { language } = useTranslation().i18n;
  return useMemo(() => datesIn(regionalVariant(language)), [language]);
}
