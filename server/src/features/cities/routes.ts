import { downloadCities, listCities } from '@lab/core/api/cities';
import { findCities } from '@lab/core/search/find-cities';
import { prepareDownload, sendDownload } from '../../http/download';
import { slicePage } from '../../http/paging';
import { route } from '../../http/route';
import { allCities } from './cities';

export const cityRoutes = [
  route(listCities, async (deps, { query }) =>
    slicePage(findCities([...(await allCities(deps)).values()], query.q ?? ''), query),
  ),
  route(downloadCities, async (deps, call) => {
    const download = await deps.cache.get({ name: 'cities download' }, async () =>
      prepareDownload(downloadCities, { cities: [...(await allCities(deps)).values()] }),
    );
    return sendDownload(call, download);
  }),
];
