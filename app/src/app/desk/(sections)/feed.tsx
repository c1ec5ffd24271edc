export { WaitingScreen as default } from '../../../features/lab-feed/waiting-screen';
