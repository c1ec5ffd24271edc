import type { Locale } from '@lab/core/api/fields';

// A lock screen shows these to anyone, so they name no test and no value.
const TEXTS = {
  results_ready: {
    en: ['Results ready', 'Results ready for order #{}'],
    ru: ['Результаты готовы', 'Готовы результаты по заказу № {}'],
  },
  results_changed: {
    en: ['Report updated', 'The lab has changed the report for order #{}'],
    ru: ['Отчёт изменён', 'Лаборатория изменила отчёт по заказу № {}'],
  },
  order_changed: {
    en: ['Order changed', 'The lab has changed order #{}'],
    ru: ['Заказ изменён', 'Лаборатория изменила заказ № {}'],
  },
  order_cancelled: {
    en: ['Order cancelled', 'The lab has cancelled order #{}'],
    ru: ['Заказ отменён', 'Лаборатория отменила заказ № {}'],
  },
} as const;

export type PushKind = keyof typeof TEXTS;

export function pushText(
  kind: PushKind,
  locale: Locale,
  orderNumber: string,
): { title: string; body: string } {
  const [title, body] = TEXTS[kind][locale];
  return { title, body: body.replace('{}', orderNumber) };
}
