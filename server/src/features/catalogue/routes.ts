import * as api from '@lab/core/api/catalogue';
import * as offline from '@lab/core/api/catalogue-download';
import { sendDownload } from '../../http/download';
import { slicePage } from '../../http/paging';
import { route } from '../../http/route';
import { detailsDownload, indexDownload, priceListDownload } from './downloads';
import { listPromotions } from './list-promotions';
import { listTests } from './list-tests';
import { readTest } from './read-test';

export const catalogueRoutes = [
  route(api.listTests, (deps, { query }) => listTests(deps, query)),
  route(api.getTest, (deps, { params, query }) => readTest(deps, params.id, query.cityId)),
  route(api.listPromotions, async (deps, { query }) =>
    slicePage(await listPromotions(deps, query.cityId), query),
  ),
  route(offline.downloadTestIndex, async (deps, call) =>
    sendDownload(call, await indexDownload(deps)),
  ),
  route(offline.downloadPriceList, async (deps, call) =>
    sendDownload(call, await priceListDownload(deps, call.query.cityId)),
  ),
  route(offline.downloadTestDetails, async (deps, call) =>
    sendDownload(call, await detailsDownload(deps)),
  ),
];
