export { GiftCodesScreen as default } from '../features/points/gift-codes-screen';
