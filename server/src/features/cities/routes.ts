import { listCities } from '@lab/core/api/cities';
import { findCities } from '@lab/core/search/find-cities';
import { slicePage } from '../../http/paging';
import { route } from '../../http/route';
import { allCities } from './cities';

export const cityRoutes = [
  route(listCities, async (deps, { query }) =>
    slicePage(findCities([...(await allCities(deps)).values()], query.q ?? ''), query),
  ),
];
