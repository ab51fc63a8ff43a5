import { GameCard } from '../../components';
import { hasUsableData, QueryFallback } from '../../components/Loadable';
import { GameTimetable } from '../../components/tournament/GameTimetable';
import { useGameCaption } from '../../hooks/useGameCaption';
import { useScheduleDay } from '../../hooks/useScheduleDay';
import { NothingYet } from './NothingYet';

export function ScheduleTab({ tournament, division, filter, onRefresh }) {
  const { query, days, day, setDay } = useScheduleDay(tournament, division?.id);
  const captionOf = useGameCaption(tournament, query.data);
  const { timeZone } = tournament;
  const loaded = hasUsableData(query);

  return (
    <GameTimetable
      games={loaded ? query.data : []}
      days={days}
      day={day}
      onDay={setDay}
      timeZone={timeZone}
      header={filter}
      onRefresh={onRefresh}
      renderGame={(game) => <GameCard game={game} timeZone={timeZone} caption={captionOf(game)} />}
      empty={
        loaded ? <NothingYet tournament={tournament} part="schedule" /> : <QueryFallback query={query} />
      }
    />
  );
}
