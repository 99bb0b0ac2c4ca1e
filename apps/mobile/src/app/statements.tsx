export { StatementsScreen as default } from '../features/earnings/statements-screen';
