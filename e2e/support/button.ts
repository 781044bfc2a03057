import type { Locator, Page } from '@playwright/test';

/** The last match, because an open sheet comes after its page in the DOM. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true }).filter({ visible: true }).last();
}
