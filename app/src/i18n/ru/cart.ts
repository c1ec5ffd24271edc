import type { cart as english } from '../en/cart';
import type { Translation } from '../translation';

export const cart: Translation<typeof english> = {
  title: 'Корзина',
  open: 'В корзину',
  full: 'В заказе может быть не больше {{max}} анализов',
  empty: 'В корзине пусто',
  clear: 'Очистить корзину',
  clearQuestion: { title: 'Убрать все анализы из корзины?', action: 'Убрать все' },
  remove: 'Убрать: {{name}}',
  unknownTest: 'Анализ, который лаборатория больше не выполняет',
  unavailable: 'Недоступен в этом городе',
  removeUnavailable: 'Уберите недоступные анализы',
  inPanel: 'Уже входит в «{{panel}}»',
  priceWas: 'Цена изменилась. Было {{amount}}',
  cityChanged: 'Цены пересчитаны: {{city}}',
  cityChangedHint: 'Эти анализы выбраны для другого города. Проверьте сумму.',
  where: 'Где сдать анализы',
  office: 'Офис',
  chooseOffice: 'Выберите офис',
  place: 'Оформить с оплатой на месте',
  placeFor: 'Оформить за {{total}}',
  newTotal: 'Сумма изменилась',
  newTotalHint: 'Теперь анализы стоят {{total}}. Заказ ещё не оформлен.',
  alreadyPlaced: {
    title: 'Заказ уже оформлен',
    message: 'Он был создан до изменений в корзине. Проверьте его, прежде чем оформлять новый.',
    action: 'Открыть заказ',
  },
  errors: {
    tests_unavailable: 'Некоторые анализы больше недоступны в этом городе. Уберите их',
    office_unavailable: 'Этот офис больше не принимает заказы. Выберите другой',
    profile_incomplete: 'Сначала нужно указать в профиле имя, пол и дату рождения',
    unknown_dependant: 'Этого человека больше нет в аккаунте',
    too_many_orders: 'Слишком много заказов за день. Попробуйте завтра или позвоните в поддержку',
  },
};
