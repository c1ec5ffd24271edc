export { ResultsScreen as default } from '../../../features/results/overview/results-screen';
