import { useNavigation } from '@react-navigation/native';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Box, IconAction } from '../../components';
import { CountBadge } from '../../components/CountBadge';
import { useNoticesQuery } from '../../hooks/useNotices';

export function NoticesButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useNoticesQuery().data?.length ?? 0;
  const label = count > 0 ? t('notices.waiting', { count }) : t('notices.title');
  return (
    <Box>
      <IconAction icon="bell-outline" label={label} onPress={() => navigation.navigate(SCREEN.Notices)} />
      <CountBadge count={count} top={4} left={22} />
    </Box>
  );
}
