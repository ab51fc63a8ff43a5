import { StackActions, useLinkProps } from '@react-navigation/native';
import { Text } from './primitives';

/** A name that opens its page. It is a real link on the web, and can sit inside a sentence. */
export function NameLink({ to, params, ...props }) {
  const link = useLinkProps({ screen: to, params, action: StackActions.push(to, params) });
  return <Text weight="semibold" color="accent" {...link} {...props} />;
}
