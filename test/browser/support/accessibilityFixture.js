/* eslint-env browser */
// Loads axe into `page`, and fails a test whose page logs a warning or an error.
import axe from 'axe-core';
import { expect, getVisibleText, test as appTest } from './fixtures.js';

const SERIOUS_IMPACTS = ['serious', 'critical'];
const PLAYWRIGHT_WARNING = 'Service Worker registration blocked by Playwright';

export const test = appTest.extend({
  ignoredConsoleText: [PLAYWRIGHT_WARNING, { option: true }],

  page: async ({ page, ignoredConsoleText }, use) => {
    const consoleProblems = [];
    page.on('console', message => {
      if (
        ['warning', 'error'].includes(message.type()) &&
        !message.text().includes(ignoredConsoleText)
      ) {
        consoleProblems.push(`${page.url()}: ${message.text()}`);
      }
    });
    await page.addInitScript(axe.source);
    await use(page);
    expect(consoleProblems).toEqual([]);
  },
});

const listSeriousViolations = async page => {
  const violations = await page.evaluate(
    async () =>
      (await window.axe.run({ resultTypes: ['violations'], preload: false }))
        .violations,
  );
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
};

export const expectAccessibleScreen = async (page, link) => {
  await expect(page.locator('h1:visible').first(), link).toBeVisible();
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
    link,
  ).toHaveCount(0);
  await expect(
    getVisibleText(page, 'Try again', { exact: true }),
    link,
  ).toHaveCount(0);
  expect.soft(await listSeriousViolations(page), link).toEqual([]);
};
