import { useNavigation } from '@react-navigation/native';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../../../components';
import { hasFigures } from '../../../helpers/figures.helper';

/** Opens the story composer on one part of a career, if that part has any figures to show. */
export function ShareAction({ figures, about, params }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!hasFigures(figures)) return null;
  return (
    <IconAction
      icon="export-variant"
      size={20}
      color="accent"
      label={t('history.player.shareAbout', { about })}
      onPress={() => navigation.navigate(SCREEN.Share, params)}
    />
  );
}
