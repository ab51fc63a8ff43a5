import { StackActions, useLinkProps } from '@react-navigation/native';

/** Props that make anything pressable a link: a real one on the web, and a new page on the stack. */
export const usePageLink = (screen, params) =>
  useLinkProps({ screen, params, action: StackActions.push(screen, params) });
