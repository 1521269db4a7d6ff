import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { Login } from '@/dev/identity/logins';
import type { MediaFile } from '@/dev/libraryApi';

/** Tests share one organisation, so what they create has a name of its own. */
export function createUniqueName(prefix: string) {
  return `${prefix} ${randomUUID().slice(0, 6)}`;
}

export function findButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens lower in the navigation stack stay in the page, hidden. */
export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function findTile(page: Page, title: string) {
  return page.getByRole('button', { name: `${title}, ` });
}

export async function pressButton(scope: Page | Locator, name: string | RegExp) {
  // The last match is the one in the topmost sheet or dialog.
  await findButton(scope, name).last().click();
}

/** An action menu ignores presses until its opening animation has ended. */
export async function chooseMenuItem(page: Page, label: string) {
  const openMenu = page
    .locator('[style*="opacity: 1; transform: translateY(0px)"]')
    .filter({ has: findButton(page, 'Cancel') });
  await findButton(openMenu, label).click();
}

export async function longPress(target: Locator) {
  await target.click({ delay: 700 });
}

export async function confirmDialog(page: Page, label: string) {
  await pressButton(page.getByRole('alertdialog'), label);
}

export async function addServer(page: Page, address: string, label = 'Head office') {
  await pressButton(page, 'Add server');
  await page.getByRole('textbox', { name: 'Server address' }).fill(address);
  await page.getByRole('textbox', { name: 'Label' }).fill(label);
  await pressButton(page, 'Connect');
}

export async function signIn(page: Page, login: Login) {
  const popup = page.waitForEvent('popup');
  await pressButton(page, 'Sign in with SSO');
  await (await popup).getByText(login, { exact: true }).click({ noWaitAfter: true });
}

export async function pickFiles(page: Page, files: MediaFile[], source = 'Photos and videos') {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Import');
  await chooseMenuItem(page, source);
  await (await chooser).setFiles(files);
}

export async function importFiles(page: Page, files: MediaFile[], source?: string) {
  await pickFiles(page, files, source);
  await pressButton(page.getByRole('dialog'), 'Import');
}

/** Refuses the app's API requests while the preview itself can still reload. */
export async function disconnectServer(page: Page, apiUrl: string) {
  const pattern = `${apiUrl}/**`;
  await page.context().route(pattern, (route) => route.abort());
  return function reconnectServer() {
    return page.context().unroute(pattern);
  };
}
