import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { useIsLaptop } from '../hooks/useLayout';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { kitStyles } from '../styles/kit.styles';
import { Button } from './Button';
import { hasUsableData, QueryFallback } from './Loadable';
import { Box } from './primitives';

// A list of every player there is would never end, so a very long one takes several presses.
const MOST_PAGES_AT_ONCE = 40;

async function fetchAllPages(query) {
  for (let page = 0; page < MOST_PAGES_AT_ONCE; page++) {
    const { hasNextPage, isError } = await query.fetchNextPage();
    if (isError || !hasNextPage) return;
  }
}

/** A laptop can also ask for the whole table, to copy or print it. */
export function ShowMore({ query }) {
  const { t } = useTranslation();
  const isLaptop = useIsLaptop();
  if (!query.hasNextPage) return null;
  return (
    <Box flexDirection="row" justifyContent="center" gap="s">
      <Button kind="quiet" loading={query.isFetchingNextPage} onPress={() => query.fetchNextPage()}>
        {t(query.isFetchNextPageError ? 'common.retry' : 'common.showMore')}
      </Button>
      {isLaptop && (
        <Button kind="quiet" disabled={query.isFetchingNextPage} onPress={() => fetchAllPages(query)}>
          {t('common.showAll')}
        </Button>
      )}
    </Box>
  );
}

function GroupedCell({ first, last, children }) {
  const top = first ? 'l' : 'none';
  const bottom = last ? 'l' : 'none';
  return (
    <Box
      bg="surface"
      overflow="hidden"
      borderTopLeftRadius={top}
      borderTopRightRadius={top}
      borderBottomLeftRadius={bottom}
      borderBottomRightRadius={bottom}
    >
      {!first && <Divider leftInset />}
      {children}
    </Box>
  );
}

const byId = (item, index) => item.id ?? index;

export function PagedList({ query, renderItem, keyOf = byId, header, empty, grouped }) {
  const paddingBottom = useBottomClearance();
  // What is not drawn cannot be printed, or found by the browser.
  const drawsAll = useIsLaptop();
  const loaded = hasUsableData(query);
  const items = loaded ? query.items : [];

  function renderCell({ item, index }) {
    if (!grouped) return <Box pb="m">{renderItem(item, index)}</Box>;
    return (
      <GroupedCell first={index === 0} last={index === items.length - 1}>
        {renderItem(item, index)}
      </GroupedCell>
    );
  }

  function loadMore() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  return (
    <FlatList
      data={items}
      renderItem={renderCell}
      keyExtractor={(item, index) => String(keyOf(item, index))}
      initialNumToRender={drawsAll ? Math.max(items.length, 16) : 16}
      onEndReached={loadMore}
      refreshControl={usePullToRefresh(query.refetch)}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[kitStyles.listContent, { paddingBottom }]}
      ListHeaderComponent={
        header ? (
          <Box gap="l" pb="l">
            {header}
          </Box>
        ) : null
      }
      ListEmptyComponent={loaded ? empty : <QueryFallback query={query} />}
      ListFooterComponent={<ShowMore query={query} />}
    />
  );
}
