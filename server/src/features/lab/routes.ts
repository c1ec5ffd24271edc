import { getHealth, getLab } from '@lab/core/api/lab';
import { ApiError } from '../../http/api-error';
import { route } from '../../http/route';

export const labRoutes = [
  route(getHealth, async ({ db }) => {
    await db.raw('select 1').catch(() => {
      throw new ApiError(503, 'database_unreachable', 'The database does not answer');
    });
    return { status: 'ok' as const };
  }),
  route(getLab, ({ settings }) => ({
    name: settings.LAB_NAME,
    nameEn: settings.LAB_NAME_EN ?? null,
    supportPhone: settings.SUPPORT_PHONE,
    feedbackEmail: settings.FEEDBACK_EMAIL,
    licence: settings.LAB_LICENCE ?? null,
    notice: settings.LAB_NOTICE ?? null,
    noticeEn: settings.LAB_NOTICE_EN ?? null,
    mapTileUrl: settings.MAP_TILE_URL ?? null,
    mapCredit: settings.MAP_CREDIT,
  })),
];
