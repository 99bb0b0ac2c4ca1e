export { FreeTimeScreen as default } from '../features/free-time/free-time-screen';
