import { spacedPhone } from './spaced-phone';

test.each(['+7 916 123 45 67', '+375 29 123 45 67', '+374 77 12 34 56', '+996 555 12 34 56'])(
  '%s',
  (spaced) => {
    expect(spacedPhone(spaced.replaceAll(' ', '')).replaceAll('\u00a0', ' ')).toBe(spaced);
  },
);
