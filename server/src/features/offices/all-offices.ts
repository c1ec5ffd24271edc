import type { Office } from '@lab/core/api/offices';
import type { Deps } from '../../infra/deps';

/** Every office that is not retired. */
export const allOffices = ({ db, cache }: Deps): Promise<Office[]> =>
  cache.get({ name: 'offices' }, () =>
    db('offices')
      .join('cities', 'cities.id', 'cityId')
      .where({ retired: false })
      .orderBy('offices.id')
      .select<Office[]>('offices.*', 'timezone'),
  );
