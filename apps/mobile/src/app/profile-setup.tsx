export { ProfileSetupScreen as default } from '../features/profile/setup-screen';
