import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { playerSources } from '../../services/history.api';
import { LiveRefresh } from './parts/LiveRefresh';
import { RecordPage } from './parts/RecordPage';
import { Overview } from './player/Overview';
import { GamesPanel, PartnersPanel, SeasonsPanel, TournamentsPanel } from './player/panels';

const TABLES = {
  tournaments: TournamentsPanel,
  games: GamesPanel,
  seasons: SeasonsPanel,
  partners: PartnersPanel,
};

export default function PlayerScreen({ route, navigation }) {
  const { t } = useTranslation();
  const sources = playerSources(route.params.playerId);
  const edit = (playerId) => ({
    icon: 'pencil-outline',
    label: t('curate.player.edit'),
    onPress: () => navigation.navigate(SCREEN.EditPlayer, { playerId }),
  });
  return (
    <RecordPage
      source={sources.page}
      panelProps={{ sources }}
      describe={(player) => ({
        title: player.name,
        above: <LiveRefresh sources={sources} />,
        actions: [player.canEdit && edit(player.id)],
        panels: { overview: Overview, ...(player.tournaments > 0 && TABLES) },
      })}
    />
  );
}
