import { readdirSync, readFileSync } from 'node:fs';
import { addDemoData } from '../../dev/demo/add-demo-data';
import { staffPanels } from '../../dev/desk/panels';
import { setUpBackend } from '../support/set-up-backend';

const DOCS_DIRECTORY = 'docs/staff';

const backend = setUpBackend();
beforeAll(() => addDemoData(backend));

function readSqlExamples(fileName) {
  const page = readFileSync(`${DOCS_DIRECTORY}/${fileName}`, 'utf8');
  return [...page.matchAll(/^```sql\n(.*?)^```/gms)].map(([, example]) => example);
}

/** A page's examples may need records that only a customer creates: see `staff-doc-fixtures`. */
async function addPageFixtures(fileName) {
  const name = fileName.replace('.md', '');
  if (!readdirSync('test/server/staff-doc-fixtures').includes(`${name}.ts`)) return;
  const { addFixtures } = await import(`./staff-doc-fixtures/${name}`);
  await addFixtures(backend);
}

test.each(readdirSync(DOCS_DIRECTORY))(
  'each SQL example in %s touches a row under the staff role',
  async (fileName) => {
    await addPageFixtures(fileName);
    const examples = readSqlExamples(fileName);
    const examplesWithoutEffect = [];

    for (const example of examples) {
      const results = [await backend.staff.query(example)].flat();
      if (results.some(({ rowCount }) => rowCount === 0)) examplesWithoutEffect.push(example);
    }

    expect(examples).not.toEqual([]);
    expect(examplesWithoutEffect).toEqual([]);
  },
);

test.each([
  'SELECT * FROM sessions',
  'SELECT * FROM one_time_codes',
  'SELECT push_token FROM users',
  'SELECT * FROM graphile_worker.jobs',
  'UPDATE bookings SET user_id = NULL',
  `UPDATE bookings SET stage_history = '[]'`,
  'UPDATE vehicles SET user_id = NULL',
  'DELETE FROM bookings',
  `SELECT notify_customer(id, 'STAGE_CHANGED', id, '{}') FROM users`,
])('the staff role may not run: %s', async (statement) => {
  await expect(backend.staff.query(statement)).rejects.toThrow('permission denied');
});

test('every SECURITY DEFINER function has a fixed search_path', async () => {
  const { rows } = await backend.admin.query(`
    SELECT proname
    FROM pg_proc
    WHERE pronamespace = 'public'::regnamespace
      AND prosecdef
      AND NOT coalesce('search_path=public, pg_temp' = ANY (proconfig), false)`);

  expect(rows).toEqual([]);
});

test.each(staffPanels)(
  "the desk's $title panel is listed under the staff role",
  async ({ listSql }) => {
    const { fields } = await backend.staff.query(listSql);

    expect(fields.map(({ name }) => name)).toEqual(
      expect.arrayContaining(['id', 'title', 'status', 'detail']),
    );
  },
);
