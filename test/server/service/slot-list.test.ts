import {
  createCentre,
  createSlot,
  getSlotStart,
  signInOwner,
} from '../../support/builders/service';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

async function listStartsAfterCreating(starts) {
  const centre = await createCentre(backend);
  for (const start of starts) await createSlot(backend, { centre_id: centre.id, start });
  const owner = await signInOwner(backend);
  const { body } = await owner.get(`/service-centres/${centre.id}/slots`);
  return body.openSlots.map(({ start }) => start);
}

test('slots are listed by start, whatever the order of their creation', async () => {
  const starts = ['15:00', '09:00', '11:30'].map((time) => getSlotStart(backend, 3, time));

  expect(await listStartsAfterCreating(starts)).toEqual(starts.toSorted());
});

test('a listed start keeps its milliseconds', async () => {
  const start = getSlotStart(backend, 3, '10:00:07.001');

  expect(await listStartsAfterCreating([start])).toEqual([start]);
});

test('a centre without slots lists none', async () => {
  expect(await listStartsAfterCreating([])).toEqual([]);
});
