export { MatchesScreen as default } from '../features/alerts/matches-screen';
