import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { sumBy } from 'es-toolkit/math/sumBy';
import { useTranslation } from 'react-i18next';
import { useNoticesQuery } from '../hooks/useNotices';
import { ListRow } from './ListRow';
import { Tag } from './Tag';

export function InboxRow() {
  const { t } = useTranslation();
  const requests = (useNoticesQuery().data ?? []).filter(({ kind }) => kind === 'inbox');
  const count = sumBy(requests, (notice) => notice.count);
  return (
    <ListRow
      icon="inbox-outline"
      title={t('curate.inbox.title')}
      subtitle={t('curate.inbox.hint')}
      to={SCREEN.Inbox}
      right={count > 0 && <Tag tone="warning" label={t('curate.menu.waiting', { count })} />}
    />
  );
}
