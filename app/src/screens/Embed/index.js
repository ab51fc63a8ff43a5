export { default as EmbedOrganizationScreen } from './EmbedOrganizationScreen';
export { default as EmbedTournamentScreen } from './EmbedTournamentScreen';
