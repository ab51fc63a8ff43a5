import { useContext, useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { WideContext } from '../context/Wide.context';
import { sizes } from '../theme';

function subscribe(listener) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}
const isLaptop = () => Dimensions.get('window').width >= sizes.laptop;

/** True in a window that has room for the side bar. */
export const useIsLaptop = () => useSyncExternalStore(subscribe, isLaptop);

/** True where the caller has a laptop's whole width to itself. */
export const useIsWide = () => useContext(WideContext);
