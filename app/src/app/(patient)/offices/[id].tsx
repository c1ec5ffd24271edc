export { OfficeScreen as default } from '../../../features/offices/detail/office-screen';
