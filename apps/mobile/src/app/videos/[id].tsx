export { VideoScreen as default } from '../../features/points/video-screen';
