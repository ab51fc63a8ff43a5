import { useTranslation } from 'react-i18next';
import { saveFromServer } from '../helpers/files.helper';
import { useSave } from '../hooks/useSave';
import { useSourceRows } from '../hooks/useSourceQuery';
import { csvPath } from '../services/history.api';
import { Button } from './Button';
import { EmptyView } from './EmptyView';
import { Footnote } from './Footnote';
import { Loadable } from './Loadable';
import { ShowMore } from './PagedList';
import { Box } from './primitives';
import { Section } from './Section';

/** `name` is the parts of the file's name. */
export function CsvButton({ source, name, filters }) {
  const { t, i18n } = useTranslation();
  const download = useSave(
    () => saveFromServer(csvPath(source, i18n.language, filters), `${name.filter(Boolean).join(' - ')}.csv`),
    { invalidates: [] },
  );
  return (
    <Box alignItems="center" dataSet={{ screenOnly: '' }}>
      <Button
        kind="quiet"
        compact
        icon="tray-arrow-down"
        loading={download.isPending}
        onPress={() => download.mutate()}
      >
        {t('history.downloadCsv')}
      </Button>
    </Box>
  );
}

/** A whole paged table, with its empty state and, given `csvName`, its download, which `csvFilters` can narrow. */
export function Listing({ source, empty, csvName, csvFilters, note, children }) {
  const query = useSourceRows(source);
  return (
    <Loadable query={query}>
      {() =>
        query.items.length === 0 ? (
          <EmptyView {...empty} />
        ) : (
          <Box gap="m">
            {children(query.items, query.firstPage)}
            <ShowMore query={query} />
            {note ? <Footnote>{note}</Footnote> : null}
            {csvName && <CsvButton source={source} name={csvName} filters={csvFilters} />}
          </Box>
        )
      }
    </Loadable>
  );
}

/** The first rows of a table, or nothing when it has none. It shares the table's reply, so "See all" is instant. */
export function Excerpt({ source, count = 5, only = Boolean, title, onSeeAll, children }) {
  const items = useSourceRows(source).items.filter(only);
  if (items.length === 0) return null;
  return (
    <Section title={title} onSeeAll={onSeeAll}>
      {children(items.slice(0, count))}
    </Section>
  );
}
