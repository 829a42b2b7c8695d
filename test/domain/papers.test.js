import { listPapers } from '../../app/domain/papers';

afterEach(() => jest.useRealTimers());

test.each([
  ['2026-03-11T04:59:59Z', 'clear'],
  ['2026-03-11T05:00:00Z', 'problem'],
])('at %s a SOAT that expires on 2026-03-10 is %s', (now, expectedState) => {
  jest.useFakeTimers({ now: new Date(now) });

  const [soat] = listPapers({ soat_expires_on: '2026-03-10' });

  expect(soat.state).toBe(expectedState);
});
