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

const MINIMUM = 'Effective minimum (%)';

const served = async (page) => (await page.request.get('/api/reference')).json();
const servedActive = async (page, id) => (await served(page)).actives.find((active) => active.id === id);

async function saveAndReturn(page, list) {
  await button(page, 'Save to draft').click();
  await expect(heading(page, list)).toBeVisible();
}

async function publish(page) {
  await open(page, 'Publish');
  await field(page, 'What changed, and why').fill('A newer trial.');
  await page.getByRole('button', { name: /^Publish \d/ }).click();
  await expect(page.getByText('The app is using this version')).toBeVisible();
}

test('an edit is checked, previewed, published and rolled back', async ({ admin }) => {
  const first = await served(admin);
  const letters = async () => {
    await expect(admin.getByText('Every catalog grade is up to date.')).toBeVisible();
    const { items } = await (await admin.request.get('/api/admin/products?q=niacinamide')).json();
    return items.map(({ letter }) => letter);
  };
  await admin.goto('/admin/versions/1');
  const firstLetters = await letters();

  await open(admin, 'Actives');
  await admin.getByRole('searchbox').fill('niacin');
  await link(admin, 'Niacinamide').click();
  await field(admin, MINIMUM).fill('lots');
  await button(admin, 'Save to draft').click();
  await expect(field(admin, MINIMUM)).toHaveAccessibleDescription(/is not a number/);
  await field(admin, MINIMUM).fill('24,5');
  await field(admin, 'Names on labels').fill('niacinamide\nRetinol');
  await button(admin, 'Save to draft').click();
  await expect(field(admin, MINIMUM)).toHaveAccessibleDescription(/must be under the maximum/);
  await expect(field(admin, 'Names on labels')).toHaveAccessibleDescription(/already a name of Retinol/);
  await expect(field(admin, 'Names on labels')).toBeFocused();
  await expectAccessible(admin);

  await field(admin, 'Names on labels').fill('niacinamide\nvitamin b3 (pure');
  await field(admin, 'Effective maximum (%)').fill('30');
  await field(admin, 'Irritation limit (%)').clear();
  await saveAndReturn(admin, 'Actives');
  await expect(admin.getByRole('searchbox')).toHaveValue('niacin');
  await expect(admin.getByRole('row', { name: /Niacinamide Edited/ })).toContainText('24.5% to 30%');
  expect(await served(admin)).toEqual(first);

  await open(admin, 'Publish');
  await expect(admin.getByText(/^\d+ of \d+ products would get another letter/)).toBeVisible();
  await expectAccessible(admin);
  await publish(admin);
  expect(await servedActive(admin, 'niacinamide')).toMatchObject({ effectiveMin: 24.5, irritationMax: null });
  expect(await letters()).not.toEqual(firstLetters);

  await open(admin, 'Versions');
  await link(admin, first.version).click();
  await button(admin, 'Roll back to this version').click();
  await confirm(admin, 'Roll back');
  await expect(heading(admin, `Version ${first.version}+3`)).toBeVisible();
  expect(await served(admin)).toEqual({ ...first, version: `${first.version}+3` });
  await expect.poll(letters).toEqual(firstLetters);
});

test('actives, markers, groups and rates are added, removed and undone', async ({ admin }) => {
  await open(admin, 'Ingredient groups');
  await link(admin, 'Add group').click();
  await field(admin, 'Id').fill('wax');
  await field(admin, 'Names on labels').fill('Cera Alba\n\n1,2-hexanediol ');
  await saveAndReturn(admin, 'Ingredient groups');

  await open(admin, 'Actives');
  await link(admin, 'Add active').click();
  await field(admin, 'Name').fill('Test acid');
  await admin.getByRole('textbox', { name: 'Class' }).fill('aha');
  await field(admin, 'Names on labels').fill('testic acid');
  await field(admin, MINIMUM).fill('0,5');
  await field(admin, 'Effective maximum (%)').fill('2%');
  await field(admin, 'pH range, from').fill('3,5');
  await field(admin, 'pH range, to').fill('4');
  await field(admin, 'Evidence tier').selectOption('Tier 3');
  await button(admin, 'Add rule').click();
  await field(admin, 'wax').check();
  await field(admin, 'Reason').fill('It needs a wax.');
  await button(admin, 'Add study').click();
  await field(admin, 'Title').fill('A trial');
  await field(admin, 'Year').fill('2026');
  await field(admin, 'Finding').fill('It worked.');
  await saveAndReturn(admin, 'Actives');

  await admin.goto('/admin/groups/wax/edit');
  await button(admin, 'Remove group').click();
  await button(admin, 'Remove').click();
  await expect(admin.getByRole('dialog').getByRole('alert')).toContainText('test-acid');
  await confirm(admin, 'Cancel');

  await admin.goto('/admin/markers/chlorphenesin/edit');
  await button(admin, 'Remove marker').click();
  await confirm(admin, 'Remove');
  await expect(link(admin, 'phenoxyethanol')).toBeVisible();
  await expect(link(admin, 'chlorphenesin')).toHaveCount(0);

  await open(admin, 'Exchange rates');
  await field(admin, 'Another currency').selectOption('ZAR');
  await button(admin, 'Add rate').click();
  await admin.keyboard.type('18,25');
  await button(admin, 'Save to draft').click();
  await expect(admin.getByRole('row', { name: /ZAR.*New/ })).toBeVisible();
  await expect(heading(admin, 'Exchange rates')).toBeFocused();

  await open(admin, 'Publish');
  await button(admin, 'Undo chlorphenesin').click();
  await confirm(admin, 'Undo');
  await publish(admin);

  const reference = await served(admin);
  expect(reference.ingredientGroups.wax).toEqual(['cera alba', '1,2-hexanediol']);
  expect(reference.markers.map(({ id }) => id)).toContain('chlorphenesin');
  expect(reference.exchangeRates.at(-1)).toMatchObject({ currency: 'ZAR', perUsd: 18.25 });
  expect(await servedActive(admin, 'test-acid')).toMatchObject({
    effectiveMin: 0.5,
    effectiveMax: 2,
    phRange: [3.5, 4],
    evidenceTier: 3,
    stability: [{ groups: ['wax'] }],
    studies: [{ title: 'A trial', year: 2026, url: null }],
  });
});

test('two edits of one active are joined, and neither is lost', async ({ admin, colleague }) => {
  for (const page of [admin, colleague]) await page.goto('/admin/actives/retinol/edit');
  await field(admin, MINIMUM).fill('0.2');
  await field(admin, 'Stability notes').fill('Mine.');
  await field(admin, 'Irritation limit (%)').fill('2');
  await field(colleague, MINIMUM).fill('0.3');
  await field(colleague, 'Stability notes').fill('Theirs.');
  await field(colleague, 'Name').fill('Vitamin A');
  await saveAndReturn(colleague, 'Actives');

  await button(admin, 'Save to draft').click();
  await expect(admin.getByRole('alert')).toContainText('Another curator changed this');
  await expectAccessible(admin);
  await button(admin, `Use theirs for ${MINIMUM}`).click();
  await saveAndReturn(admin, 'Actives');
  await publish(admin);
  expect(await servedActive(admin, 'retinol')).toMatchObject({
    name: 'Vitamin A',
    effectiveMin: 0.3,
    stabilityNotes: 'Mine.',
    irritationMax: 2,
  });
});

test('a study is opened and edited, and stays open when another is removed', async ({ admin }) => {
  const { studies } = await servedActive(admin, 'retinol');
  await link(admin, 'Retinol').click();
  await button(admin, 'Edit study 3').click();
  await expect(field(admin, 'Title')).toBeFocused();
  await field(admin, 'Year').fill('2001');
  await button(admin, 'Edit study 1').click();
  await button(admin, 'Remove study 1').click();
  await expect(field(admin, 'Title')).toHaveValue(studies[2].title);
  await saveAndReturn(admin, 'Actives');
  await publish(admin);
  expect((await servedActive(admin, 'retinol')).studies).toEqual(
    studies.with(2, { ...studies[2], year: 2001 }).slice(1),
  );
});

test('an edit is published by keyboard alone', async ({ admin }) => {
  async function tabTo(target, key = 'Tab') {
    await expect(target).toBeVisible();
    for (let presses = 0; presses < 60; presses++) {
      if (await target.evaluate((element) => element === document.activeElement)) return;
      await admin.keyboard.press(key);
    }
    await expect(target).toBeFocused();
  }

  await tabTo(link(admin, 'Retinol'));
  await admin.keyboard.press('Enter');
  await expect(heading(admin, 'Retinol')).toBeFocused();
  await tabTo(field(admin, MINIMUM));
  await admin.keyboard.type('0,2\n');
  await expect(heading(admin, 'Actives')).toBeFocused();
  await tabTo(admin.getByRole('link', { name: 'Publish 1 change' }), 'Shift+Tab');
  await admin.keyboard.press('Enter');
  await tabTo(field(admin, 'What changed, and why'));
  await admin.keyboard.type('A newer trial.');
  await tabTo(button(admin, 'Publish 1 change'));
  await admin.keyboard.press('Enter');
  await expect(admin.getByText('The app is using this version')).toBeVisible();
  expect(await servedActive(admin, 'retinol')).toMatchObject({ effectiveMin: 0.2 });
});
