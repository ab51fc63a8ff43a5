import { usePageLink } from '../hooks/usePageLink';
import { Text } from './primitives';

/** A name that opens its page. It is a real link on the web, and can sit inside a sentence. */
export function NameLink({ to, params, ...props }) {
  return <Text weight="semibold" color="accent" {...usePageLink(to, params)} {...props} />;
}
