export { TrendScreen as default } from '../../../features/results/trend/trend-screen';
