import { chromium, type BrowserContext, type Page } from '@playwright/test';
import { hasRealData, realDataPath } from '@skingrade/core/testing';
import { button, field, goBack, onboard, openTab, text } from './app';
import { expectAccessible } from './axe';
import { writeBarcodeVideo } from './barcode-video';
import { expect, test } from './fixtures';

const SAMPLE = { barcode: '2990000010018', name: 'Niacinamide 10% Serum' };

function recordRequests(context: BrowserContext) {
  const requests = [];
  context.on('request', (request) =>
    requests.push({ url: new URL(request.url()), body: request.postDataBuffer() }),
  );
  return {
    origins: () => [...new Set(requests.map(({ url }) => url.origin))],
    paths: (prefix) => requests.map(({ url }) => url.pathname).filter((path) => path.startsWith(prefix)),
    uploads: () => requests.filter(({ body }) => body?.length > 1000),
  };
}

async function open(page: Page, source: string) {
  await onboard(page);
  await openTab(page, 'Grade');
  await button(page, source).click();
}

async function choosePhoto(page: Page, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from your photos').click();
  await (await chooser).setFiles(file);
}

/** A picture of some HTML, as a file to choose. */
async function pictureOf(context: BrowserContext, html: string) {
  const page = await context.newPage();
  await page.setViewportSize({ width: 900, height: 600 });
  await page.setContent(`<body style="font: 28px sans-serif; margin: 40px">${html}</body>`);
  const buffer = await page.screenshot();
  await page.close();
  return { name: 'label.png', mimeType: 'image/png', buffer };
}

const readText = (page: Page) => field(page, 'Text read from the photo');
const READING = { timeout: 90_000 };

test('the camera passes over a QR code and scans a barcode, all within the origin', async ({
  demo,
  launchOptions,
  viewport,
}, info) => {
  const video = info.outputPath('pack.y4m');
  const qr = { format: 'QRCode', text: 'https://brand.example/offer?id=7' };
  await writeBarcodeVideo(video, [qr, qr, { format: 'EAN13', text: SAMPLE.barcode }]);
  const browser = await chromium.launch({
    ...launchOptions,
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      `--use-file-for-fake-video-capture=${video}`,
    ],
  });
  try {
    const context = await browser.newContext({ baseURL: demo.url, viewport });
    const requests = recordRequests(context);
    const page = await context.newPage();
    await onboard(page);
    await openTab(page, 'Grade');
    expect(requests.paths('/vendor/')).toEqual([]);

    await button(page, 'Scan a barcode').click();
    await expect(field(page, 'Product name')).toHaveValue(SAMPLE.name, READING);
    await expect(text(page, /fictional sample/)).toBeVisible();
    await button(page, 'Submit').click();
    await expect(page.getByRole('img', { name: 'Grade A' })).toBeVisible();

    expect(requests.paths('/api/barcode/')).toEqual([`/api/barcode/0${SAMPLE.barcode}`]);
    expect(requests.paths('/vendor/')).toContain('/vendor/zxing_reader.wasm');
    expect(requests.origins()).toEqual([demo.url]);
  } finally {
    await browser.close();
  }
});

test('a typed barcode that is unknown, or looked up offline, goes on to paste', async ({ page, context }) => {
  const lookUp = async () => {
    await button(page, 'Type the digits').click();
    await field(page, 'Barcode').fill('4006381333931');
    await expectAccessible(page);
    await button(page, 'Look it up').click();
  };
  await open(page, 'Scan a barcode');
  await expect(text(page, 'Camera access is off')).toBeVisible();
  await context.setOffline(true);
  await lookUp();
  await expect(text(page, 'Barcode lookup needs a connection')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Try again').click();
  await expect(text(page, 'Not in the catalog yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Paste the ingredients').click();
  await expect(field(page, 'Ingredient list')).toBeVisible();
  await expect(text(page, 'Barcode 4006381333931')).toBeVisible();
});

if (hasRealData) {
  test('a real photo that needs its EXIF rotation is read, and never leaves the page', async ({
    page,
    context,
    demo,
  }) => {
    const requests = recordRequests(context);
    await open(page, 'Photo of the label');
    await expectAccessible(page);
    await choosePhoto(page, realDataPath('label-photos', 'image2.jpeg'));
    const shown = await page.getByTestId('crop-bottom-right').boundingBox();
    const origin = await page.getByTestId('crop-top-left').boundingBox();
    expect(shown.x - origin.x).toBeGreaterThan(shown.y - origin.y);
    expect(requests.paths('/vendor/')).toEqual([]);

    await button(page, 'Read the list').click();
    await expect(readText(page)).toHaveValue(/Niacinamide[^]*Carbomer/, READING);
    await expectAccessible(page);
    await button(page, 'Use this list').click();
    await button(page, 'Submit').click();
    await expect(button(page, 'Find dupes')).toBeVisible();
    await expect(text(page, 'Niacinamide').first()).toBeVisible();

    expect(requests.paths('/vendor/')).toContain('/vendor/eng.traineddata.gz');
    expect(requests.origins()).toEqual([demo.url]);
    expect(requests.uploads()).toEqual([]);
  });
}

test('dragging a corner picks one of two lists, an upside-down one is read, and its edits are guarded', async ({
  page,
  context,
}) => {
  const list = (names) => `<p style="height: 260px; margin: 0; rotate: 180deg">Ingredients: ${names}.</p>`;
  const photo = await pictureOf(
    context,
    list('Aqua, Niacinamide, Glycerin, Propanediol, Betaine, Xanthan Gum, Phenoxyethanol') +
      list('Squalane, Retinol, Caprylic/Capric Triglyceride, Dimethicone, Tocopherol'),
  );
  await open(page, 'Photo of the label');
  await choosePhoto(page, photo);
  await button(page, 'Crop').click();
  await expectAccessible(page);

  const top = await page.getByTestId('crop-top-right').boundingBox();
  const bottom = await page.getByTestId('crop-bottom-right').boundingBox();
  await page.getByTestId('crop-bottom-right').hover();
  await page.mouse.down();
  await page.mouse.move(bottom.x + 24, top.y + (bottom.y - top.y) * 0.62 + 24, { steps: 4 });
  await page.mouse.up();
  await button(page, 'Read the list').click();
  await expect(readText(page)).toHaveValue(/^Ingredients: Aqua, Niacinamide,[^]*Phenoxyethanol\.$/, READING);

  await readText(page).fill('Aqua, Urea, Phenoxyethanol');
  await goBack(page);
  await expect(text(page, 'Discard your changes?')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Use this list').click();
  await expect(field(page, 'Ingredient list')).toHaveValue('Aqua, Urea, Phenoxyethanol');
});

test('a broken file, a reader that cannot load and a photo without a list each have a way on', async ({
  page,
  context,
}) => {
  const photo = await pictureOf(
    context,
    'Apply to clean skin morning and evening. Keep out of reach of children.',
  );
  await open(page, 'Photo of the label');
  await choosePhoto(page, { name: 'label.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no picture') });
  await expect(text(page, /could not be opened/)).toBeVisible();

  await choosePhoto(page, photo);
  await context.route('**/vendor/eng.traineddata.gz', (route) => route.abort());
  await button(page, 'Read the list').click();
  await expect(text(page, 'The photo could not be read')).toBeVisible(READING);

  await context.unrouteAll();
  await button(page, 'Try this photo again').click();
  await button(page, 'Read the list').click();
  await expect(text(page, 'No ingredients were recognised')).toBeVisible(READING);
  await expectAccessible(page);
  await button(page, 'Paste the ingredients').click();
  await expect(field(page, 'Ingredient list')).toHaveValue('');
});

test('search finds a misspelt product, labels samples, and says when it cannot help', async ({
  page,
  context,
}) => {
  await open(page, 'Search by name');
  const search = page.getByLabel('Product or brand');
  await search.fill('qqqqzzzz');
  await expect(text(page, 'Not in the catalog yet')).toBeVisible();

  await context.setOffline(true);
  await search.fill('sample co niacinamid serum');
  await expect(text(page, 'Search needs a connection')).toBeVisible();
  await expect(button(page, 'Paste the ingredients')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Try again').click();

  const result = page.getByRole('button', { name: `${SAMPLE.name} Sample Co` }).first();
  await expect(result).toContainText('Fictional sample');
  await expectAccessible(page);
  await result.click();
  await expect(field(page, 'Product name')).toHaveValue(SAMPLE.name);
  await expect(field(page, 'Ingredient list')).toHaveValue(/Niacinamide/);
});
