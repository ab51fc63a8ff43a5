import { useTranslation } from 'react-i18next';
import { DescribedTable } from '../../../components/DescribedTable';
import { CsvButton, Listing } from '../../../components/Listing';
import { useGameFilters } from '../parts/narrowing';
import { GameLog, Partners, Tournaments } from './tables';
import { PLAYER_TABLES } from '@ultimate-tracker/rules/tables/player';

export function TournamentsPanel({ record, sources }) {
  const { t } = useTranslation();
  return (
    <Listing
      source={sources.tournaments()}
      csvName={[record.name, t('history.tabs.tournaments')]}
      empty={{ icon: 'calendar-blank-outline', title: t('history.noTournaments') }}
    >
      {(rows) => <Tournaments playerId={record.id} rows={rows} />}
    </Listing>
  );
}

export function GamesPanel({ record, sources }) {
  const { t } = useTranslation();
  const { filters, names, menus } = useGameFilters(record.span);
  return (
    <>
      {menus}
      <Listing
        source={sources.games(filters)}
        csvName={[record.name, t('history.tabs.games'), ...names]}
        empty={{
          icon: 'scoreboard-outline',
          title: t('history.player.noGames'),
          message: t('history.player.needsPlayByPlay'),
        }}
      >
        {(rows) => <GameLog playerId={record.id} rows={rows} />}
      </Listing>
    </>
  );
}

export function SeasonsPanel({ record, sources }) {
  const { t } = useTranslation();
  return (
    <>
      <DescribedTable table={PLAYER_TABLES.seasons} rows={record.seasons} withKey />
      <CsvButton source={sources.seasons()} name={[record.name, t('history.tabs.seasons')]} />
    </>
  );
}

export function PartnersPanel({ record, sources }) {
  const { t } = useTranslation();
  return (
    <Listing
      source={sources.partners()}
      csvName={[record.name, t('history.tabs.partners')]}
      empty={{
        icon: 'handshake-outline',
        title: t('history.player.noPartners'),
        message: t('history.player.needsPlayByPlay'),
      }}
      note={t('history.player.partnersNote')}
    >
      {(rows) => <Partners rows={rows} />}
    </Listing>
  );
}
