export { TestScreen as default } from '../../../features/catalogue/test-screen';
