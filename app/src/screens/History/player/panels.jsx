import { useTranslation } from 'react-i18next';
import { CsvButton, Footnote, Listing } from '../parts/Listing';
import { GameLog, Partners, SeasonsTable, TournamentCard } from './tables';

export function TournamentsPanel({ record, sources }) {
  const { t } = useTranslation();
  return (
    <Listing
      source={sources.tournaments()}
      csvName={[record.name, t('history.tabs.tournaments')]}
      empty={{ icon: 'calendar-blank-outline', title: t('history.noTournaments') }}
    >
      {(rows) => rows.map((row) => <TournamentCard key={row.entryId} playerId={record.id} row={row} />)}
    </Listing>
  );
}

export function GamesPanel({ record, sources }) {
  const { t } = useTranslation();
  return (
    <Listing
      source={sources.games()}
      csvName={[record.name, t('history.tabs.games')]}
      empty={{
        icon: 'scoreboard-outline',
        title: t('history.player.noGames'),
        message: t('history.player.needsPlayByPlay'),
      }}
      note={t('history.statsKey')}
    >
      {(rows) => <GameLog playerId={record.id} rows={rows} />}
    </Listing>
  );
}

export function SeasonsPanel({ record, sources }) {
  const { t } = useTranslation();
  return (
    <>
      <SeasonsTable seasons={[...record.seasons].reverse()} />
      <Footnote>{`${t('history.player.tournamentsKey')} ${t('history.statsKey')}`}</Footnote>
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
