import { useTranslation } from 'react-i18next';
import { Tag } from '../../components';

const TONE_OF_STATUS = {
  running: 'info',
  undoing: 'info',
  done: 'success',
  failing: 'danger',
  failed: 'danger',
};

export function ImportStatusTag({ status }) {
  const { t } = useTranslation();
  return <Tag tone={TONE_OF_STATUS[status]} label={t(`import.status.${status}`)} />;
}
