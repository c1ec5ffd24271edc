import { addDays } from '@lab/core/rules/calendar';
import type { SampleTest, Text } from '../catalogue/sample-test';
import { category } from '../catalogue/vocabulary';
import { bothLanguages, type Row } from './row';

interface Offer {
  code: string;
  title: Text;
  body: Text;
  /** The offer covers the most ordered tests of this category. */
  of: Text;
  percent?: number;
  daysLeft: number;
}

const OFFERS: Offer[] = [
  {
    code: 'vitamins',
    title: ['Витамины −20%', 'Vitamins −20%'],
    body: ['Проверьте запасы витаминов со скидкой.', 'Check your vitamin levels for less.'],
    of: category.vitamins,
    percent: 20,
    daysLeft: 30,
  },
  {
    code: 'check-ups',
    title: ['Комплексы −15%', 'Check-ups −15%'],
    body: ['Несколько анализов за один визит.', 'Several tests in one visit.'],
    of: category.checkUps,
    percent: 15,
    daysLeft: 45,
  },
  {
    code: 'allergy',
    title: ['Аллергены −25%', 'Allergens −25%'],
    body: ['Подготовьтесь к приёму аллерголога.', 'Get ready for a visit to an allergist.'],
    of: category.allergy,
    percent: 25,
    daysLeft: 60,
  },
  {
    code: 'hormones-call',
    title: ['Консультация в подарок', 'A free consultation'],
    body: [
      'Врач по телефону ответит на вопросы об анализах на гормоны.',
      'A doctor answers your questions about hormone tests by phone.',
    ],
    of: category.hormones,
    daysLeft: 90,
  },
];

const TESTS_PER_OFFER = 4;

export const promotionRows = (tests: SampleTest[], today: string): Row[] =>
  OFFERS.map(({ code, title, body, of, percent, daysLeft }) => ({
    code,
    ...bothLanguages('title', title),
    ...bothLanguages('body', body),
    starts_at: addDays(today, -7),
    ends_at: addDays(today, daysLeft),
    discount_percent: percent,
    tests: tests
      .filter((test) => test.category === of)
      .sort((a, b) => (b.popularity ?? 0) - (a.popularity ?? 0))
      .slice(0, TESTS_PER_OFFER)
      .map((test) => test.code)
      .join('|'),
  }));
