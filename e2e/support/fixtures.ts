import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import {getLocalUrl} from '../../dev/stack/config';
import {e2eConfig} from './config';

/** Chromium itself logs each refused or offline request. */
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;

async function prepareContext(context: BrowserContext, problems: string[]) {
  await context.addInitScript(addresses => Object.assign(window, addresses), {
    framecallApiUrl: getLocalUrl(e2eConfig.apiPort),
    framecallCatcherUrl: getLocalUrl(e2eConfig.catcherPort),
  });
  context.on('weberror', error => problems.push(String(error.error().stack)));
  context.on('console', message => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) {
      problems.push(message.text());
    }
  });
}

interface Fixtures {
  consoleProblems: string[];
  /** Opens a page with its own storage, as a second phone. */
  openDevice: () => Promise<Page>;
}

/** Any console warning or uncaught error fails the test. */
export const test = base.extend<Fixtures>({
  // Playwright requires a destructuring pattern as a fixture's first parameter.
  consoleProblems: async ({}, provide) => {
    const problems: string[] = [];
    await provide(problems);
    expect([...new Set(problems)]).toEqual([]);
  },
  context: async ({context, consoleProblems}, provide) => {
    await prepareContext(context, consoleProblems);
    await provide(context);
  },
  openDevice: async ({browser, consoleProblems}, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareContext(context, consoleProblems);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export {expect};
