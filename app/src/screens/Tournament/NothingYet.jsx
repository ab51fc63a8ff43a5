import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components';
import { isOver } from '../../helpers/timetable.helper';
import { useOpenManaged } from '../../hooks/useOpenManaged';

/** For each part of a tournament, its icon and the admin tab where it is filled. */
const PARTS = {
  schedule: { icon: 'calendar-blank-outline', tab: 'setup' },
  standings: { icon: 'table', tab: 'setup' },
  teams: { icon: 'account-group-outline', tab: 'setup' },
  bracket: { icon: 'tournament', tab: 'results' },
  results: { icon: 'podium', tab: 'results' },
  stats: { icon: 'chart-bar', tab: 'games' },
  spirit: { icon: 'handshake-outline', tab: 'games' },
};

export function NothingYet({ tournament, part, compact }) {
  const { t } = useTranslation();
  const open = useOpenManaged(tournament);
  const { icon, tab } = PARTS[part];
  const toAdmin = { label: t('tournament.setUp'), onPress: () => open(SCREEN.ManageTournament, { tab }) };
  return (
    <EmptyView
      compact={compact}
      icon={icon}
      title={t(`tournament.empty.${part}`)}
      message={t(isOver(tournament) ? 'tournament.empty.past' : `tournament.empty.${part}Hint`)}
      action={tournament.canEdit ? toAdmin : undefined}
    />
  );
}
