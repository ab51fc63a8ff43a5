import { useTranslation } from 'react-i18next';
import { Text } from './primitives';

export const Footnote = ({ children }) => (
  <Text variant="caption" px="xs">
    {children}
  </Text>
);

/** Puts the mark that `ImportedNote` explains after a figure or a name. */
export const marked = (text, { imported }) => (imported ? `${text}*` : text);

export function ImportedNote({ rows }) {
  const { t } = useTranslation();
  return rows.some((row) => row.imported) ? <Footnote>{t('history.importedNote')}</Footnote> : null;
}
