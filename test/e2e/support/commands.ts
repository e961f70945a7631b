import { expect, type Locator, type Page, type Request, type Route } from '@playwright/test';
import type { CommandName } from '@domain/commands';

export function isCommandRequest(request: Request, name: CommandName): boolean {
  const isApiCall = request.method() === 'POST' && request.url().endsWith('/api');
  return isApiCall && request.postDataJSON().data.name === name;
}

/** `page.route` for the first `times` calls of one command. */
export async function routeCommand(
  page: Page,
  name: CommandName,
  handler: (route: Route) => unknown,
  times = Infinity,
): Promise<void> {
  let callCount = 0;
  await page.route('**/api', route =>
    isCommandRequest(route.request(), name) && callCount++ < times
      ? handler(route)
      : route.fallback(),
  );
}

/** Returns a list that grows by the input of each call of the command. */
export function recordInputs(page: Page, name: CommandName) {
  const inputs: Record<string, unknown>[] = [];
  page.on('request', request => {
    if (isCommandRequest(request, name)) inputs.push(request.postDataJSON().data.input);
  });
  return inputs;
}

/** Two taps with no render between them, as on a slow phone. */
export async function doubleTap(control: Locator): Promise<void> {
  await control.click({ trial: true });
  await control.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });
}

/**
 * Double-taps the button of a command whose reply is then lost. Fails unless the app sent the command
 * once and the server accepted it. The caller checks what the user sees next.
 */
export async function doubleTapAndDropReply(
  page: Page,
  name: CommandName,
  control: Locator,
): Promise<void> {
  const inputs = recordInputs(page, name);
  let outcome: { callCount: number; status: number } | undefined;
  await routeCommand(
    page,
    name,
    async route => {
      const response = await route.fetch();
      const callCount = inputs.length;
      await route.abort();
      outcome = { callCount, status: response.status() };
    },
    1,
  );
  await doubleTap(control);
  await expect.poll(() => outcome, name).toEqual({ callCount: 1, status: 200 });
}
