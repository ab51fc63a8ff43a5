import { useTranslation } from 'react-i18next';
import { EmptyView, ListRow, Loadable, Page, RowGroup } from '../../components';
import { useDates } from '../../hooks/useDates';
import { useNoticePresenter, useNoticesQuery } from '../../hooks/useNotices';

function NoticeRow({ notice }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { icon, title, subject, open } = useNoticePresenter()(notice);
  const { closesAt, startTime, timeZone } = notice;
  const moment = (instant) => `${dates.day(instant, timeZone)} ${dates.time(instant, timeZone)}`.trim();
  const when = closesAt ? t('notices.until', { time: moment(closesAt) }) : startTime && moment(startTime);
  return (
    <ListRow
      icon={icon}
      title={subject}
      subtitle={[title, when].filter(Boolean).join(' · ')}
      onPress={open}
    />
  );
}

export default function NoticesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useNoticesQuery();
  const back = { label: t('common.goBack'), onPress: () => navigation.goBack() };
  return (
    <Page title={t('notices.title')} onRefresh={query.refetch}>
      <Loadable query={query}>
        {(notices) =>
          notices.length === 0 ? (
            <EmptyView
              icon="bell-check-outline"
              title={t('notices.emptyTitle')}
              message={t('notices.emptyMessage')}
              action={back}
            />
          ) : (
            <RowGroup>
              {notices.map((notice) => (
                <NoticeRow key={notice.id} notice={notice} />
              ))}
            </RowGroup>
          )
        }
      </Loadable>
    </Page>
  );
}
