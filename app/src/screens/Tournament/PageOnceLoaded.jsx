export { PageOnceLoaded } from '../../components/tournament/PageOnceLoaded';
