import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Callout, ListRow, Page, RowGroup, Section, TeamLogo, Text } from '../../../components';
import { useOpenManaged } from '../../../hooks/useOpenManaged';
import { ForRoster } from './ForRoster';
import { PlayerRow } from './PlayerRow';
import { WithdrawalRow } from './WithdrawalRow';

const WAYS_TO_ADD = [
  { name: 'paste', icon: 'clipboard-text-outline', screen: SCREEN.PastePlayers },
  { name: 'one', icon: 'account-plus-outline', screen: SCREEN.AddPlayer },
  { name: 'known', icon: 'history', screen: SCREEN.KnownPlayers },
];

function Roster({ tournament, division, team, roster }) {
  const { t } = useTranslation();
  const open = useOpenManaged(tournament);
  const teamId = team.id;
  const countOf = (gender) => roster.filter((player) => player.gender === gender).length;

  return (
    <Page title={t('manage.roster.title')} subtitle={division.name}>
      <RowGroup>
        <ListRow
          title={team.name}
          subtitle={t('manage.team.editHint')}
          left={<TeamLogo team={team} size={44} />}
          onPress={() => open(SCREEN.EditEntry, { teamId })}
        />
        <WithdrawalRow tournament={tournament} team={team} />
      </RowGroup>
      <Section title={t('manage.roster.add')}>
        <RowGroup>
          {WAYS_TO_ADD.map(({ name, icon, screen }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`manage.roster.ways.${name}`)}
              subtitle={t(`manage.roster.ways.${name}Hint`)}
              onPress={() => open(screen, { teamId })}
            />
          ))}
        </RowGroup>
      </Section>
      {roster.length > 0 && (
        <Section title={t('tournament.playerCount', { count: roster.length })}>
          <Text variant="caption">
            {t('manage.roster.split', { women: countOf('woman'), men: countOf('man') })}
          </Text>
          {!roster.some(({ captain }) => captain) && <Callout>{t('manage.roster.noCaptain')}</Callout>}
          <RowGroup>
            {roster.map((player) => (
              <PlayerRow
                key={player.playerId}
                player={player}
                onPress={() => open(SCREEN.EditRosterPlayer, { teamId, playerId: player.canonicalId })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Page>
  );
}

export default function RosterScreen() {
  const { t } = useTranslation();
  return <ForRoster title={t('manage.roster.title')}>{(entered) => <Roster {...entered} />}</ForRoster>;
}
