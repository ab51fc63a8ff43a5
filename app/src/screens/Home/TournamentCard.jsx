export { TournamentCard } from '../../components/TournamentCard';
