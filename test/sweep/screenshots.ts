import { fromRoot } from '../../scripts/root';
import { expect, test } from '../e2e/fixtures';
import { applyConfig, getConfigName, selectConfigs } from './displayConfigs';
import { runScenario } from './runScenario';
import { SCENARIOS } from './scenarios';
import { ANIMATION_END_FRAME_COUNT, waitForStableLayout } from './violations';

/** Without a filter, Chromium's software compositor culls the wrong edge of a covered canvas. */
const MAP_CANVAS_STYLE = '.maplibregl-canvas { filter: blur(0.01px) }';
const HIDDEN_TOAST_STYLE = '[data-testid=toasts] { visibility: hidden }';

const configs = selectConfigs(['390-x1-en-light', '320-x1-nb-dark', '320-x3.6-nb-light']);

test.use({ mapTiles: true });

for (const [title, scenario] of Object.entries(SCENARIOS)) {
  test(title, async ({ world }) => {
    await runScenario(scenario, world, async ({ name, page, showToast }) => {
      for (const config of configs) {
        await applyConfig(page, config);
        await showToast?.();
        await waitForStableLayout(page, ANIMATION_END_FRAME_COUNT);
        await expect(page.locator('[data-map-drawn=false]:visible')).toHaveCount(0);
        await page.screenshot({
          path: fromRoot(`screenshots/${getConfigName(config)}/${name}.png`),
          style: MAP_CANVAS_STYLE + (showToast ? '' : HIDDEN_TOAST_STYLE),
        });
      }
    });
  });
}
