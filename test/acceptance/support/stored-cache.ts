/** Closes the app and changes its saved Home into one that parses but cannot be rendered. */
export async function corruptStoredHome(phone, customer) {
  const path = `customers/${customer.id}/cache.json`;
  await phone.waitUntilStored('hasPastBookings');
  await phone.page.goto(`${phone.desk.url}/sms`);
  const text = (await phone.readStoredFiles())[path].replace('"bookings":[', '"orders":[');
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
