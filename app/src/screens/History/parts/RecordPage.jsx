import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Loadable, Page, TopTabs } from '../../../components';
import { hasUsableData } from '../../../components/Loadable';
import { cacheKeys } from '../../../constants/cacheKeys.constants';
import { useLinkedChoice } from '../../../hooks/useLinkedChoice';
import { useSourceQuery } from '../../../hooks/useSourceQuery';

/** A page of the archive: it has a link to share, and pulling down refreshes all its tables. */
export function HistoryPage(props) {
  const queryClient = useQueryClient();
  const refresh = () => queryClient.invalidateQueries({ queryKey: cacheKeys.history() });
  return <Page shareable onRefresh={refresh} {...props} />;
}

export function useTabs(names) {
  const { t } = useTranslation();
  const [tab, setTab] = useLinkedChoice('tab', names);
  const options = names.map((value) => ({ value, label: t(`history.tabs.${value}`) }));
  return {
    tab,
    setTab,
    bar: names.length > 1 && <TopTabs options={options} value={tab} onChange={setTab} />,
  };
}

/**
 * The page of one organization, team or player. `describe(record)` gives its header and its `panels`,
 * one component for each tab. A panel gets `record`, `openTab` and `panelProps`.
 */
export function RecordPage({ source, describe, panelProps }) {
  const query = useSourceQuery(source);
  const { panels = {}, above, ...header } = hasUsableData(query) ? describe(query.data) : {};
  const { tab, setTab, bar } = useTabs(Object.keys(panels));
  const Panel = panels[tab];
  return (
    <HistoryPage top={bar} contentKey={tab} {...header}>
      {above}
      <Loadable query={query}>
        {(record) => <Panel record={record} openTab={(name) => () => setTab(name)} {...panelProps} />}
      </Loadable>
    </HistoryPage>
  );
}
