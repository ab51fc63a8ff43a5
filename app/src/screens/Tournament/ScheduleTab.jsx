import { useTranslation } from 'react-i18next';
import { GameCard, Loadable } from '../../components';
import { gameCaption } from '../../helpers/gameCaption.helper';
import { useTournamentQuery } from '../../hooks/useTournamentQuery';
import { GameTimetable } from './GameTimetable';
import { NothingYet } from './NothingYet';

export function ScheduleTab({ tournament, division, filter, onRefresh }) {
  const { t } = useTranslation();
  const query = useTournamentQuery(tournament.id, 'schedule');
  const { timeZone } = tournament;

  return (
    <Loadable query={query}>
      {(games) => (
        <GameTimetable
          games={division ? games.filter(({ divisionId }) => divisionId === division.id) : games}
          timeZone={timeZone}
          header={filter}
          onRefresh={onRefresh}
          renderGame={(game) => (
            <GameCard game={game} timeZone={timeZone} caption={gameCaption(game, tournament)} />
          )}
          empty={
            <NothingYet
              tournament={tournament}
              icon="calendar-blank-outline"
              title={t('tournament.empty.schedule')}
              message={t('tournament.empty.scheduleHint')}
            />
          }
        />
      )}
    </Loadable>
  );
}
