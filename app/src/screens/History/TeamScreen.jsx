import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { teamSources } from '../../services/history.api';
import { LiveRefresh } from './parts/LiveRefresh';
import { RecordPage } from './parts/RecordPage';
import { Overview } from './team/Overview';
import { GamesPanel, LeadersPanel, OpponentsPanel, ResultsPanel, SeasonsPanel } from './team/panels';

const panelsFor = ({ totals }) => ({
  overview: Overview,
  ...(totals.tournaments > 0 && { results: ResultsPanel, seasons: SeasonsPanel }),
  ...(totals.games > 0 && { opponents: OpponentsPanel, games: GamesPanel }),
  ...(totals.goals != null && { leaders: LeadersPanel }),
});

export default function TeamScreen({ route, navigation }) {
  const { t } = useTranslation();
  const sources = teamSources(route.params.teamId);
  const edit = (teamId) => ({
    icon: 'pencil-outline',
    label: t('curate.team.edit'),
    onPress: () => navigation.navigate(SCREEN.EditTeam, { teamId }),
  });
  return (
    <RecordPage
      source={sources.page}
      panelProps={{ sources }}
      describe={(team) => ({
        title: team.name,
        above: <LiveRefresh sources={sources} />,
        actions: [team.canEdit && edit(team.id)],
        panels: panelsFor(team),
      })}
    />
  );
}
