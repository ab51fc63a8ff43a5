import { useNavigation } from '@react-navigation/native';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';

/** The header action that offers a line for another site, given `{tournamentId}` or `{organizationId}`. */
export function useEmbedAction(subject) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const screen = subject.tournamentId ? SCREEN.EmbedTournament : SCREEN.EmbedOrganization;
  return { icon: 'code-tags', label: t('embed.title'), onPress: () => navigation.navigate(screen, subject) };
}
