import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { typefaces } from './typography';

/** True once text can be drawn; the system font stands in if loading fails. */
export function useTypefaces() {
  const [loaded, failure] = useFonts({
    [typefaces.regular]: Inter_400Regular,
    [typefaces.semibold]: Inter_600SemiBold,
    [typefaces.bold]: Inter_700Bold,
  });
  return loaded || Boolean(failure);
}
