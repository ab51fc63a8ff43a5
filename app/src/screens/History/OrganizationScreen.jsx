import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { useEmbedAction } from '../../hooks/useEmbedAction';
import { organizationSources } from '../../services/history.api';
import { PlayerIndex, TeamIndex } from './browse/indexes';
import { ClubPlayersPanel, ClubTeamsPanel, TrophiesPanel } from './organization/clubPanels';
import { LEAGUE_PANELS } from './organization/league';
import { Overview } from './organization/Overview';
import { LeadersPanel, MedalsPanel, MembersPanel, SeasonsPanel } from './organization/panels';
import { RecordsPanel } from './organization/RecordsPanel';
import { RecordPage } from './parts/RecordPage';

const OwnTeams = ({ record }) => <TeamIndex organizationId={record.id} />;
const OwnPlayers = ({ record }) => <PlayerIndex organizationId={record.id} />;

function panelsFor({ kind, counts }) {
  const hosts = counts.tournaments > 0;
  return {
    overview: Overview,
    ...(hosts && kind === 'league' && LEAGUE_PANELS),
    ...(kind === 'club' && counts.teams > 0 && { teams: ClubTeamsPanel }),
    ...(kind === 'club' && { trophies: TrophiesPanel, players: ClubPlayersPanel }),
    ...(hosts && {
      seasons: SeasonsPanel,
      medals: MedalsPanel,
      leaders: LeadersPanel,
      records: RecordsPanel,
    }),
    ...(hosts && kind !== 'club' && { teams: OwnTeams, players: OwnPlayers }),
    ...(counts.members > 0 && { members: MembersPanel }),
  };
}

export default function OrganizationScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { organizationId } = route.params;
  const sources = organizationSources(organizationId);
  const embed = useEmbedAction({ organizationId });
  const manage = () => ({
    icon: 'cog-outline',
    label: t('curate.manage'),
    onPress: () => navigation.navigate(SCREEN.CurateOrganization, { organizationId }),
  });
  return (
    <RecordPage
      source={sources.page}
      panelProps={{ sources }}
      describe={(organization) => ({
        title: organization.name,
        actions: [organization.counts.tournaments > 0 && embed, organization.canEdit && manage()],
        panels: panelsFor(organization),
      })}
    />
  );
}
