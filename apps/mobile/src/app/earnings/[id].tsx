export { PayslipScreen as default } from '../../features/earnings/payslip-screen';
