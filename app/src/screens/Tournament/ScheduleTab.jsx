import { GameCard, Loadable } from '../../components';
import { useGameCaption } from '../../hooks/useGameCaption';
import { useTournamentQuery } from '../../hooks/useTournamentQuery';
import { GameTimetable } from './GameTimetable';
import { NothingYet } from './NothingYet';

export function ScheduleTab({ tournament, division, filter, onRefresh }) {
  const query = useTournamentQuery(tournament.id, 'schedule');
  const captionOf = useGameCaption(tournament, query.data);
  const { timeZone } = tournament;

  return (
    <Loadable query={query}>
      {(games) => (
        <GameTimetable
          games={division ? games.filter(({ divisionId }) => divisionId === division.id) : games}
          timeZone={timeZone}
          header={filter}
          onRefresh={onRefresh}
          renderGame={(game) => <GameCard game={game} timeZone={timeZone} caption={captionOf(game)} />}
          empty={<NothingYet tournament={tournament} part="schedule" />}
        />
      )}
    </Loadable>
  );
}
