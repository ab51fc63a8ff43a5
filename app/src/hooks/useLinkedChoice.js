import { useNavigation, useRoute } from '@react-navigation/native';

/**
 * A choice kept in the page's link, so that sharing the link shares the view.
 * Given `allowed`, the first is the default and also stands in for a value that is not on offer.
 */
export function useLinkedChoice(name, allowed) {
  const navigation = useNavigation();
  const linked = useRoute().params?.[name];
  const value = !allowed || allowed.includes(linked) ? linked : allowed[0];
  const choose = (chosen) => navigation.setParams({ [name]: chosen ?? undefined });
  return [value, choose];
}
