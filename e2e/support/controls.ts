import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function pressDialogButton(page: Page, name: string) {
  return page.getByRole('alertdialog').getByRole('button', { name }).click();
}

export function fillField(page: Page, name: string, value: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(value);
}
