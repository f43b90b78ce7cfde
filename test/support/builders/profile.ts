export function readLatestEmailCode(backend, email) {
  return backend.mail.messages.find(({ to }) => to === email)?.text.match(/\d{6}/)[0];
}

export async function confirmEmail(backend, customer, email) {
  await customer.post('/me/email/code', { email });
  return customer.post('/me/email', { email, code: readLatestEmailCode(backend, email) });
}
