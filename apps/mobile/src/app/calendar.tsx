export { CalendarScreen as default } from '../features/my-shifts/calendar-screen';
