import { expect, test, type Page } from '@playwright/test';
import { findViolations, getConsoleErrors, injectChecks } from './violations';

const STYLE = `
  html { overflow: hidden }
  body { font: 18px/24px sans-serif }
  main { background: white }
  button { min-width: 56px; min-height: 56px; font: inherit }
  .scroll { overflow-y: auto; height: 60px }`;

async function findViolatedRules(page: Page, html: string): Promise<string[]> {
  await page.setContent(`<style>${STYLE}</style><main style="height: 90vh">${html}</main>`);
  await injectChecks(page);
  const violations = await findViolations(page, {
    language: 'nb',
    runsAxe: true,
    includesToast: false,
  });
  return [...new Set(violations.map(violation => violation.split(':')[0]))];
}

const INVALID_PAGES_BY_RULE = {
  'small text': [
    '<p style="font-size: 17px">Hei</p>',
    '<input aria-label="Navn" value="Kari" style="height: 56px; font-size: 16px">',
  ],
  'small target': ['<button style="min-height: 55px">Ring</button>'],
  'unnamed control': ['<button>&#xF101;</button>'],
  'incomplete label': ['<button aria-label="Ring">Ring Kari</button>'],
  'low contrast': [
    '<p style="color: #5a5a5a">Hei</p>',
    '<div style="opacity: 0.6"><p>Hei</p></div>',
  ],
  'text on image': ['<svg style="position: absolute"></svg>Hei'],
  clipped: [
    '<p style="width: 40px; overflow: hidden; text-overflow: ellipsis">Avbestill</p>',
    '<p style="height: 24px; background: white">Hei<br>Kari</p>',
    '<p class="scroll" tabindex="0" style="height: 8px">Hei</p>',
    '<button aria-label="Ring" style="margin-top: 100vh"></button>',
  ],
  overlap: [
    '<p>Hei</p><p style="margin-top: -32px">Kari</p>',
    '<span>Hei</span><button aria-label="Ring" style="margin-left: -20px"></button>',
  ],
  'split word': ['<p style="width: 50px; overflow-wrap: anywhere">Avbestill</p>'],
  untranslated: [
    '<p>home.whereTo</p>',
    '<p>Hei, {{name}}</p>',
    '<button aria-label="Try again"></button>',
  ],
  'axe aria-required-attr': ['<button role="switch">På vakt</button>'],
};

for (const [rule, invalidPages] of Object.entries(INVALID_PAGES_BY_RULE)) {
  test(`the sweep reports "${rule}"`, async ({ page }) => {
    for (const html of invalidPages) {
      expect(await findViolatedRules(page, html), html).toEqual([rule]);
    }
  });
}

test('the sweep accepts text that is scrolled out of view', async ({ page }) => {
  const html = '<div class="scroll" tabindex="0"><p>En<br>to<br>tre<br>fire</p></div><p>Hei</p>';
  expect(await findViolatedRules(page, html)).toEqual([]);
});

test('the sweep accepts a word that breaks at a soft hyphen', async ({ page }) => {
  const html = '<p style="width: 50px; overflow-wrap: anywhere">Av&shy;be&shy;still</p>';
  expect(await findViolatedRules(page, html)).toEqual([]);
});

test('the sweep reports logged and thrown errors', async ({ page }) => {
  await page.setContent('<script>console.error("logged"); throw new Error("thrown")</script>');
  expect(await getConsoleErrors(page)).toEqual([
    'console error: logged',
    'console error: Error: thrown',
  ]);
});
