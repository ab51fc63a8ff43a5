import { usePageLink } from '../hooks/usePageLink';

/** Has something pressable take a screen in `to`, and its `params`, which make it a real link. */
export function linkable(Pressable) {
  const Linked = ({ to, params, ...props }) => <Pressable {...props} {...usePageLink(to, params)} />;
  return function Linkable(props) {
    return props.to ? <Linked {...props} /> : <Pressable {...props} />;
  };
}
