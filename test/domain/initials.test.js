import { getInitials } from '../../app/domain/identity';

test.each([
  ['Laura Gómez', 'LG'],
  ['Autos del Valle', 'AV'],
  ['María de los Ángeles Peña', 'MÁ'],
])('the initials of "%s" are %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
