import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import {
  button,
  confirm,
  expect,
  expectAccessible,
  field,
  heading,
  link,
  open,
  test,
} from './admin-fixtures';

const LIST = 'Aqua, Niacinamide, Glycerin, Propanediol, Zinc PCA, Betaine, Xanthan Gum, Phenoxyethanol';
const BARCODE = '2000000000015';

const lookUp = async (page) => (await page.request.get(`/api/barcode/${BARCODE}`)).json();

async function saveProduct(page) {
  await button(page, 'Save product').click();
  await expect(heading(page, 'Products')).toBeVisible();
}

test('a product is added with a live grade, edited by two curators and deleted', async ({
  admin,
  colleague,
}) => {
  await open(admin, 'Products');
  await link(admin, 'Add product').click();
  const grade = admin.getByRole('region', { name: 'Live grade' });
  await field(admin, 'Name').fill('Plain Serum');
  await field(admin, 'Ingredient list').fill(LIST);
  await expect(grade.getByRole('img', { name: 'Grade A' })).toBeVisible();
  await button(admin, 'Add percentage').click();
  await expect(field(admin, 'Percent')).toHaveValue('');
  await field(admin, 'Active').selectOption('Niacinamide');
  await field(admin, 'Percent').fill('0,1');
  await expect(grade).toContainText('decorative');

  await field(admin, 'Barcode').fill('2000000000016');
  await admin.getByRole('textbox', { name: 'Price', exact: true }).fill('19,99');
  await field(admin, 'Size').fill('7,5 ml');
  await button(admin, 'Save product').click();
  await expect(field(admin, 'Barcode')).toHaveAccessibleDescription(/digit/);
  await expectAccessible(admin);
  await field(admin, 'Barcode').fill(BARCODE);
  await saveProduct(admin);
  await expect(admin.getByRole('row', { name: /Grade F Plain Serum/ })).toContainText('19.99 USD');
  expect(await lookUp(admin)).toMatchObject({ found: true, name: 'Plain Serum', sizeMl: 7.5 });

  await admin.getByRole('searchbox').fill('zzzzzz');
  await expect(heading(admin, 'No product found')).toBeVisible();
  await admin.getByRole('searchbox').fill('plain serun');
  await link(admin, 'Plain Serum').click();
  await field(admin, 'Brand').fill('Test Brand');
  await colleague.goto(admin.url());
  await colleague.getByRole('textbox', { name: 'Price', exact: true }).fill('25');
  await saveProduct(colleague);
  await button(admin, 'Save product').click();
  await expect(admin.getByRole('alert')).toContainText('Another curator changed this');
  await saveProduct(admin);
  expect(await lookUp(admin)).toMatchObject({ brand: 'Test Brand', priceMinor: 2500 });

  await link(admin, 'Plain Serum').click();
  await button(admin, 'Delete product').click();
  await confirm(admin, 'Delete');
  await expect(heading(admin, 'Products')).toBeVisible();
  expect(await lookUp(admin)).toMatchObject({ found: false });
});

test('a file is tried, imported and exported again', async ({ admin }) => {
  const rows = [
    'Brand;Name;Price;Size;Barcode;Ingredients',
    `Test Brand;=1+1 Serum;12,50;30 ml;${BARCODE};${LIST}`,
    `Test Brand;Second Serum;8;50 ml;;${LIST}`,
    'Test Brand;Gift Card;20;;;Treat someone that you love',
    'Test Brand;Tote;9;;;',
    'Test Brand;Comb;3;;;',
  ];
  const upload = async (name, text) => {
    await field(admin, 'File').setInputFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
    await button(admin, 'Start dry run').click();
  };

  await open(admin, 'Imports');
  await button(admin, 'Start dry run').click();
  await expect(field(admin, 'File')).toHaveAccessibleDescription(/Choose a file/);
  await upload('notes.csv', 'colour,shape\nred,round\n');
  await expect(admin.getByRole('alert')).toContainText(/column/);

  await open(admin, 'Imports');
  await field(admin, 'Currency').selectOption('EUR');
  await upload('spring.csv', rows.join('\r\n'));
  await expect(admin.getByText('The dry run is done')).toBeVisible();
  await expect(admin.getByRole('definition')).toHaveText(['2', '0', '0', '3']);
  await expect(admin.getByRole('row', { name: /^4 .*Gift Card/ })).toBeVisible();
  await field(admin, '2 rows: A product needs an ingredient list.').check();
  await expect(admin.getByRole('table', { name: 'Rejected rows' }).getByRole('row')).toHaveText([
    /Cause/,
    /Tote/,
    /Comb/,
  ]);
  await expectAccessible(admin);
  expect(await lookUp(admin)).not.toMatchObject({ name: '=1+1 Serum' });

  await button(admin, 'Import for real').click();
  await confirm(admin, 'Import');
  await expect(admin.getByText('The import is done')).toBeVisible();
  expect(await lookUp(admin)).toMatchObject({ name: '=1+1 Serum', priceMinor: 1250, currency: 'EUR' });

  await link(admin, 'See the products').click();
  const download = admin.waitForEvent('download');
  await link(admin, 'Export CSV').click();
  const exported = parse(await readFile(await (await download).path()), { bom: true, columns: true });
  expect(exported.map(({ name }) => name).sort()).toEqual(["'=1+1 Serum", 'Second Serum']);
});
