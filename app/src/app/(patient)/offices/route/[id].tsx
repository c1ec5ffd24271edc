export { RouteScreen as default } from '../../../../features/offices/route/route-screen';
