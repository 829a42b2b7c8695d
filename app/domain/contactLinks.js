/** `phone` is in E.164. */
export function buildPhoneUrl(phone) {
  return `tel:${phone}`;
}

export function buildWhatsAppUrl(phone, text) {
  return `https://wa.me/${phone.replace('+', '')}?text=${encodeURIComponent(text)}`;
}

/** The address is encoded too: `?` and `&` are valid in its local part. */
export function buildEmailUrl(email, subject) {
  const address = email.split('@').map(encodeURIComponent).join('@');
  const query = subject ? `?subject=${encodeURIComponent(subject)}` : '';
  return `mailto:${address}${query}`;
}
