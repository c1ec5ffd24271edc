export { OfficesScreen as default } from '../../../features/offices/search/offices-screen';
