/** Closes the app and replaces the customer's saved query cache with `transformText(text)`. */
export async function rewriteStoredCache(phone, customer, transformText) {
  const path = `customers/${customer.id}/cache.json`;
  await phone.page.goto(`${phone.desk.url}/sms`);
  const text = transformText((await phone.readStoredFiles())[path]);
  await phone.page.evaluate(
    ([key, value]) =>
      new Promise((resolve) => {
        indexedDB.open('keyval-store').onsuccess = ({ target }) => {
          const transaction = target.result.transaction('keyval', 'readwrite');
          transaction.objectStore('keyval').put(value, key);
          transaction.oncomplete = () => resolve();
        };
      }),
    [path, text],
  );
}

/** Saves a Home that parses but cannot be rendered. */
export async function corruptStoredHome(phone, customer) {
  await phone.waitUntilStored('hasPastBookings');
  await rewriteStoredCache(phone, customer, (text) => text.replace('"bookings":[', '"orders":['));
}
