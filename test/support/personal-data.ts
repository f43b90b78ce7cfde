import { TEST_CARDS } from '../../dev/payments/test-cards';

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

// Process ids and offsets into a script are numbers that can equal a one-time code by chance.
const NEUTRAL_FIELDS = ['pid', 'hostname', 'line', 'column'];

/** Returns each piece of personal data in `records`, as "<kind>: <text>". */
export function findPersonalData(backend, records) {
  const codes = [...backend.sms.messages, ...backend.mail.messages].flatMap(
    ({ text }) => text.match(/\b\d{6}\b/) ?? [],
  );
  const cardNumbers = Object.values(TEST_CARDS).map(({ number }) =>
    number.match(/\d{4}/g).join('\\D?'),
  );
  const patterns = {
    phone: /\b(91)?[6-9]\d{4} ?\d{5}\b/,
    code: new RegExp(`\\b(${codes.join('|')})\\b`),
    token: /(?<![\w-])[\w-]{43}(?![\w-])|Bearer |PushToken\[|browser-UUID/,
    card: new RegExp(cardNumbers.join('|')),
    position: /\b\d{1,2}\.\d{2,}\b/,
    // JPEG and PNG signatures in Base64, a serialized Buffer, and addresses of images.
    image: /\/9j\/|iVBOR|"Buffer"|255,216|data:image|blob:|\.jpg/,
    email: /\w@\w/,
  };
  const text = JSON.stringify(records, (key, value) =>
    NEUTRAL_FIELDS.includes(key) ? undefined : value,
  ).replace(UUID, 'UUID');

  return Object.entries(patterns).flatMap(([kind, pattern]) => {
    const match = pattern.exec(text);
    return match ? `${kind}: ${match[0]}` : [];
  });
}
