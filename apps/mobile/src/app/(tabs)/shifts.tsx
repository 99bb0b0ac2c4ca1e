export { MyShiftsScreen as default } from '../../features/my-shifts/my-shifts-screen';
