export { VisitsScreen as default } from '../../../features/operator/visits/visits-screen';
