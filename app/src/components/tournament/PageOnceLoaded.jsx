import { Page } from '..';
import { hasUsableData, QueryFallback } from '../Loadable';

const MISSING = { error: { status: 404 } };

/**
 * For a page that cannot be drawn until its queries have data. `children` gets that data, and returns
 * nothing when the link names a record that is not in it.
 */
export function PageOnceLoaded({ title, queries, children }) {
  const waiting = queries.find((query) => !hasUsableData(query));
  return (
    (!waiting && children(...queries.map(({ data }) => data))) || (
      <Page title={title}>
        <QueryFallback query={waiting ?? MISSING} />
      </Page>
    )
  );
}
