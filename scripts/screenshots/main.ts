import { rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { exportPreview } from '@/dev/browser/exportPreview';
import { startPreviewSession, VIEWPORTS, type PreviewOptions } from '@/dev/browser/previewSession';
import { visitAllStates } from '@/dev/browser/scenarios';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_DELAY_MS = 150;

const VARIANTS: Record<string, PreviewOptions> = {
  phone: {},
  'small-phone': { viewport: VIEWPORTS.smallPhone },
  'large-text': { viewport: VIEWPORTS.smallPhone, fontScale: 2 },
  tablet: { viewport: VIEWPORTS.tablet },
  arabic: { locale: 'ar' },
  russian: { locale: 'ru', viewport: VIEWPORTS.smallPhone },
  vietnamese: { locale: 'vi' },
  chinese: { locale: 'zh-Hans' },
};

/** Usage: `npm run capture:screenshots -- [variant ...] [--locator-data FILE]`. */
async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'locator-data': { type: 'string' } },
  });
  const variantNames = positionals.length > 0 ? positionals : Object.keys(VARIANTS);
  const unknownName = variantNames.find((name) => !(name in VARIANTS));
  if (unknownName !== undefined)
    throw new Error(
      `Unknown variant: name=${unknownName}, expected one of ${Object.keys(VARIANTS).join(', ')}`,
    );

  await exportPreview();
  const session = await startPreviewSession(values['locator-data']);
  try {
    for (const variantName of variantNames) {
      const variantDirectory = path.join(OUTPUT_DIRECTORY, variantName);
      rmSync(variantDirectory, { recursive: true, force: true });
      let imageCount = 0;
      await visitAllStates(
        session,
        { ...VARIANTS[variantName], deviceScaleFactor: 2, timezoneId: 'America/Los_Angeles' },
        async ({ page }, stateName) => {
          imageCount += 1;
          await page.waitForTimeout(SETTLE_DELAY_MS);
          await page.screenshot({
            path: path.join(variantDirectory, `${String(imageCount).padStart(2, '0')}-${stateName}.png`),
          });
        },
      );
      console.log(`${variantDirectory}: ${imageCount} images`);
    }
  } finally {
    await session.close();
  }
}

captureScreenshots().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
