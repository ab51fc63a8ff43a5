import { useNavigation } from '@react-navigation/native';

/** Gives `open(screen, params)` for the admin screens of one tournament. */
export function useOpenManaged({ id }) {
  const navigation = useNavigation();
  return (screen, params) => navigation.navigate(screen, { tournamentId: id, ...params });
}
