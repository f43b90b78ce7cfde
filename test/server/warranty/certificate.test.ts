import { buyPlan, createBuyer, createPurchase } from '../../support/builders/warranty';
import { retryFailedJobs, waitForJobs } from '../../support/jobs';
import { readPdf } from '../../support/read-pdf';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

let customer, vehicle, order;
beforeEach(async () => {
  backend.clock.freezeAt('2026-09-30T19:00:00Z');
  ({ customer, vehicle, order } = await createBuyer(backend, { delivered_on: '2025-03-15' }));
});

async function buyCertificate(buyer, purchaseOrder) {
  const { id, certificateNo } = await buyPlan(backend, buyer, purchaseOrder);
  const { body } = await buyer.get(`/warranty-purchases/${id}/certificate`);
  return { certificateNo, ...readPdf(body) };
}

/** Gives the customer a confirmed address, and returns a function that lists the mail sent to it. */
async function openMailbox() {
  const address = `${customer.id}@customer.example`;
  await backend.admin.query('UPDATE users SET email = $2 WHERE id = $1', [customer.id, address]);
  return () => backend.mail.messages.filter(({ to }) => to === address);
}

test('the certificate states the owner, the vehicle and the terms', async () => {
  await customer.patch('/me', { name: 'Meera (Nair) \\ D’Souza' });

  const { text, certificateNo } = await buyCertificate(customer, { ...order, odometerKm: 12_345 });

  expect(text.split('\n')).toEqual(
    expect.arrayContaining([
      `Certificate number ${certificateNo}`,
      '16 Mar 2028',
      '16 Mar 2030',
      '1,50,000 km',
      'Owner Meera (Nair) \\ D’Souza',
      `VIN ${vehicle.vin}`,
      'What is covered Engine, Gearbox, Electricals',
      'Bought on 1 Oct 2026',
      'Declared odometer 12,345 km',
      'Price paid ₹24,499.50',
    ]),
  );
});

test("the certificate is in the customer's language", async () => {
  await customer.patch('/me', { language: 'hi' });

  expect((await buyCertificate(customer, order)).text).toContain('2 साल');
});

test.each([
  ['en', 'W'.repeat(100)],
  ['hi', 'श्रीमती लक्ष्मीकान्ता त्रिवेदी '.repeat(4).slice(0, 100)],
])('the longest values fit on one page in %s', async (language, name) => {
  const buyer = await createBuyer(
    backend,
    { model: name, variant: name },
    { covered_parts: '{ENGINE,TRANSMISSION,ELECTRICAL,STEERING,SUSPENSION,AIR_CONDITIONING}' },
  );
  await buyer.customer.patch('/me', { name, language });

  expect((await buyCertificate(buyer.customer, buyer.order)).pageCount).toBe(1);
});

test('a name in a script that the font lacks is left out', async () => {
  await customer.patch('/me', { name: 'மீரா' });

  expect((await buyCertificate(customer, order)).text).toMatch(/^Vehicle\nModel /m);
});

test('a word that mixes scripts is split, so that its Devanagari is shaped', async () => {
  await customer.patch('/me', { name: 'Mr.राम' });

  expect((await buyCertificate(customer, order)).text).toContain('Owner Mr. राम');
});

test('the eleventh download within an hour is refused', async () => {
  const { id } = await buyPlan(backend, customer, order);
  const statuses = [];

  for (let count = 0; count < 11; count += 1)
    statuses.push((await customer.get(`/warranty-purchases/${id}/certificate`)).status);

  expect(statuses).toEqual([...Array(10).fill(200), 429]);
});

test('a PENDING purchase has no certificate', async () => {
  const { id } = await createPurchase(customer, order);

  expect((await customer.get(`/warranty-purchases/${id}/certificate`)).status).toBe(404);
});

test('the certificate is mailed to a confirmed address', async () => {
  const listMail = await openMailbox();

  const { certificateNo } = await buyPlan(backend, customer, order);
  await waitForJobs(backend);

  expect(listMail()).toMatchObject([
    {
      subject: `Extended warranty certificate ${certificateNo}`,
      text: expect.stringContaining('from 16 Mar 2028 to 16 Mar 2030'),
      attachments: [{ filename: `${certificateNo}.pdf`, contentType: 'application/pdf' }],
    },
  ]);
  expect(readPdf(listMail()[0].attachments[0].content).text).toContain(certificateNo);
});

test("the mail is in the customer's language", async () => {
  const listMail = await openMailbox();
  await customer.patch('/me', { language: 'hi' });

  await buyPlan(backend, customer, order);
  await waitForJobs(backend);

  expect(listMail()[0].text).toContain('16 मार्च 2028 से 16 मार्च 2030 तक');
});

test('nothing is mailed without a confirmed address', async () => {
  const { certificateNo } = await buyPlan(backend, customer, order);
  await waitForJobs(backend);

  expect(backend.mail.messages.filter(({ subject }) => subject.includes(certificateNo))).toEqual(
    [],
  );
});

test('an SMTP outage delays the mail and not the activation', async () => {
  const listMail = await openMailbox();
  backend.mail.isDown = true;

  const { status } = await buyPlan(backend, customer, order);
  await retryFailedJobs(backend, () => (backend.mail.isDown = false));
  await waitForJobs(backend);

  expect(status).toBe('ACTIVE');
  expect(listMail()).toHaveLength(1);
});
