import { buildEmailUrl, buildWhatsAppUrl } from '../../app/domain/contactLinks';

test('a WhatsApp URL drops the plus sign and encodes the text', () => {
  expect(buildWhatsAppUrl('+573001234567', '¿Sí & no?')).toBe(
    'https://wa.me/573001234567?text=%C2%BFS%C3%AD%20%26%20no%3F',
  );
});

test('an email address cannot add mailto parameters', () => {
  expect(buildEmailUrl('a?cc=b@example.com', 'Kicks 2021')).toBe(
    'mailto:a%3Fcc%3Db@example.com?subject=Kicks%202021',
  );
});

test('an email URL without a subject has no query', () => {
  expect(buildEmailUrl('ana@example.com')).toBe('mailto:ana@example.com');
});
