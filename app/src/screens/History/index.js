export { default as HistoryScreen } from './HistoryScreen';
export { default as MeetingsScreen } from './MeetingsScreen';
export { default as OrganizationScreen } from './OrganizationScreen';
export { default as PlayerScreen } from './PlayerScreen';
export { default as SeasonScreen } from './SeasonScreen';
export { default as SeriesScreen } from './SeriesScreen';
export { default as TeamScreen } from './TeamScreen';
export { default as TeamTournamentScreen } from './TeamTournamentScreen';
