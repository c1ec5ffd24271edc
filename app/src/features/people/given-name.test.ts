import { givenName } from './given-name';

test.each([
  ['Соколова Анна Игоревна', 'Анна'],
  ['Анна Игоревна Соколова', 'Анна'],
  ['Соколов Лев', 'Лев'],
  ['Ева Соколова', 'Ева'],
  ['Миша', 'Миша'],
  ['Ким Дмитрий', 'Ким Дмитрий'],
  ['Яков Соколов', 'Яков Соколов'],
  ['Mary Jane Smith', 'Mary Jane Smith'],
])('%s is called %s', (fullName, called) => {
  expect(givenName(fullName)).toBe(called);
});
