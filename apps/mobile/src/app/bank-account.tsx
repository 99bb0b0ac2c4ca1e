export { BankAccountScreen as default } from '../features/bank-account/bank-account-screen';
