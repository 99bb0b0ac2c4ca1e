export { ShiftDayScreen as default } from '../../features/shift-day/shift-day-screen';
