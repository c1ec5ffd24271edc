import * as api from '@lab/core/api/offices';
import { prepareDownload, sendDownload } from '../../http/download';
import { route } from '../../http/route';
import { allOffices } from './all-offices';
import { listOffices } from './list-offices';

export const officeRoutes = [
  route(api.listOffices, (deps, { query }) => listOffices(deps, query)),
  route(api.downloadOffices, async (deps, call) => {
    const download = await deps.cache.get({ name: 'offices download' }, async () =>
      prepareDownload(api.downloadOffices, { offices: await allOffices(deps) }),
    );
    return sendDownload(call, download);
  }),
];
