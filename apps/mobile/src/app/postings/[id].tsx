export { PostingScreen as default } from '../../features/posting/posting-screen';
