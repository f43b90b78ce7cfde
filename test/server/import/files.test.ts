import { generateVin } from '../../support/builders/vehicles';
import { importCsv, importSamples } from '../../support/import-csv';
import { setUpBackend } from '../../support/set-up-backend';

const HEADER = 'vin,phone,model,variant,delivered_on';

const backend = setUpBackend();
let vin;
let row;

beforeAll(() => importSamples(backend, ['models']));
beforeEach(() => {
  vin = generateVin();
  row = `${vin},9800000001,Shikhar,शिखर ZX,17/01/2024`;
});

const importOwners = (content, options) => importCsv(backend, 'owners', content, options);

async function findVehicle() {
  const { rows } = await backend.admin.query(
    'SELECT registered_phone, model, variant, delivered_on::text FROM vehicles WHERE vin = $1',
    [vin],
  );
  return rows[0];
}

test.each([
  ['a BOM and CRLF', () => `\uFEFF${HEADER}\r\n${row}\r\n`],
  ['semicolons', () => `sep=;\n${HEADER}\n${row}`.replaceAll(',', ';')],
  [
    'UTF-16 and tabs',
    () => Buffer.from(`\uFEFF${HEADER}\r\n${row}`.replaceAll(',', '\t'), 'utf16le'),
  ],
  ['a title above the header', () => `"Owners, by model",,\nModel,All\n\n${HEADER}\n${row}`],
  ['empty rows', () => `${HEADER}\n\n,,,,\n${row}\n , ,\n`],
  ['another header case', () => `VIN, Phone ,MODEL,Variant,Delivered On\n${row}`],
  ['extra and empty columns', () => `S. No.,,${HEADER},,\n1,,${row},,`],
  ['spaces around quoted cells', () => `${HEADER}\n"${row.replaceAll(',', '" , "')}"`],
  ['a repeated header', () => `${HEADER}\n${row}\n${HEADER}`],
  ['another case of the model', () => `${HEADER}\n${row.replace('Shikhar', 'SHIKHAR')}`],
])('a file with %s is read like a clean one', async (_, buildContent) => {
  await importOwners(buildContent());

  expect(await findVehicle()).toEqual({
    registered_phone: '+919800000001',
    model: 'Shikhar',
    variant: 'शिखर ZX',
    delivered_on: '2024-01-17',
  });
});

test.each(['\\N', '\\.', `17" alloy'); --`])('the text %s is stored as it is', async (variant) => {
  await importOwners(`${HEADER}\n${row.replace('शिखर ZX', variant)}`);

  expect((await findVehicle()).variant).toBe(variant);
});

test("every error is named by the spreadsheet's row and its column", async () => {
  const lines = [
    'Owners',
    HEADER,
    row.replace('शिखर ZX', '"two\nlines"'),
    '',
    `${generateVin()},9.198E+11,Shikar,,17/01/2024`,
    `${vin},9800000001,Shikhar,,`,
  ];

  const error = await importOwners(lines.join('\n')).catch((reason) => reason);

  expect(error.message.split('\n')).toEqual([
    'Row 5, column phone: "9.198E+11" is in scientific notation, which drops digits: format the column as Text and export it again',
    'Row 5, column model: "Shikar" is not among the models: correct it, or import that first',
    'Row 6, column delivered_on: a value is required',
    'Row 6, column vin: repeats row 3',
    'Nothing was imported. Errors: 4',
  ]);
});

test('one bad row keeps the good rows out', async () => {
  await expect(importOwners(`${HEADER}\n${row}\nTotal,1`)).rejects.toThrow('Row 3');

  expect(await findVehicle()).toBeUndefined();
});

test.each([
  ['no content', () => '', 'No header found'],
  ['no header', () => row, 'No header found'],
  ['only a header', () => HEADER, 'no rows below its header'],
  ['a missing column', () => `vin,phone,model\n${row}`, 'lacks the column delivered_on'],
  ['a repeated column', () => `${HEADER},Phone\n${row}`, 'has the column phone more than once'],
  ['an unquoted comma', () => `${HEADER},odometer_km\n${row},12,000`, 'Row 2, column 7'],
  ['an unclosed quote', () => `${HEADER}\n${row}\n"${row}\n${row}`, 'Row 3 has a quotation mark'],
  [
    'another encoding',
    () => Buffer.from(`${HEADER}\n${row.replace('शिखर', 'Coupé')}`, 'latin1'),
    'CSV UTF-8',
  ],
])('a file with %s is refused by name', async (_, buildContent, message) => {
  await expect(importOwners(buildContent())).rejects.toThrow(message);
});

test('a dry run reports the result and saves nothing', async () => {
  const { addedCount } = await importOwners(`${HEADER}\n${row}`, { isDryRun: true });

  expect([addedCount, await findVehicle()]).toEqual([1, undefined]);
});

test('a column that is not imported is reported', async () => {
  const reportProgress = jest.fn();

  await importOwners(`${HEADER},Odometre\n${row},500`, { reportProgress });

  expect(reportProgress).toHaveBeenCalledWith('Ignored columns: Odometre');
});
