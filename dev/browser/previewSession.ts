import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Locale } from '@/domain/enums';
import type { BrowserContext, BrowserContextOptions } from 'playwright-core';
import { startStubServer } from '../stubs/stubServer';
import { PreviewApp } from './PreviewApp';
import { PREVIEW_DIRECTORY } from './exportPreview';
import { launchChromium } from './launchChromium';

const SERVER_PATH_PATTERN = /^\/(search|bundle\/|dev\/)/;

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};

export interface PreviewOptions extends Pick<
  BrowserContextOptions,
  'viewport' | 'deviceScaleFactor' | 'offline' | 'timezoneId'
> {
  locale?: Locale;
  fontScale?: number;
  route?: string;
}

/** Serves the exported app from disk, also when the context is offline, as an installed app would be. */
async function serveExportedApp(context: BrowserContext): Promise<void> {
  await context.route(
    (url) => !SERVER_PATH_PATTERN.test(url.pathname),
    (route) => {
      const assetPath = path.join(
        PREVIEW_DIRECTORY,
        decodeURIComponent(new URL(route.request().url()).pathname),
      );
      const isAsset = path.extname(assetPath) !== '' && existsSync(assetPath);
      return route.fulfill({ path: isAsset ? assetPath : path.join(PREVIEW_DIRECTORY, 'index.html') });
    },
  );
}

/** Starts Chromium and the stub server for the preview that `exportPreview` built. */
export async function startPreviewSession(locatorDataPath?: string) {
  const server = await startStubServer({ locatorDataPath });
  const browser = await launchChromium();

  /** Opens the app as a fresh install, on a device whose language is `locale`. */
  async function launchApp({
    locale = 'en',
    fontScale = 1,
    route = '/',
    ...contextOptions
  }: PreviewOptions = {}) {
    const context = await browser.newContext({
      viewport: VIEWPORTS.phone,
      locale,
      reducedMotion: 'reduce',
      permissions: [],
      ...contextOptions,
    });
    await serveExportedApp(context);
    const page = await context.newPage();
    await page.goto(`${server.url}${route}`);
    await page.getByTestId('crisis-bar').waitFor();
    const app = new PreviewApp(page, locale);
    await app.setFontScale(fontScale);
    return app;
  }

  async function closeApps(): Promise<void> {
    await Promise.all(browser.contexts().map((context) => context.close()));
    server.setMode('normal');
  }

  async function close(): Promise<void> {
    await browser.close();
    await server.close();
  }

  return { server, launchApp, closeApps, close };
}

export type PreviewSession = Awaited<ReturnType<typeof startPreviewSession>>;
