import { expect, test } from '../e2e/fixtures';
import { applyConfig, COVERING_CONFIG_NAMES, getConfigName, selectConfigs } from './displayConfigs';
import { runScenario, type ScreenState } from './runScenario';
import { SCENARIOS } from './scenarios';
import { findViolations, getConsoleErrors } from './violations';

const configs = selectConfigs(COVERING_CONFIG_NAMES);

/** Roles and names change only with the layout, so axe runs on the two extreme layouts. */
const AXE_CONFIG_NAMES = ['390-x1-en-light', '320-x3.6-en-dark'];

/** Lists each violation once, with the names of the configs in which it occurs. */
async function checkAllConfigs({ page, showToast }: ScreenState): Promise<string[]> {
  const configsByViolation = new Map<string, string[]>();
  for (const config of configs) {
    const configName = getConfigName(config);
    await applyConfig(page, config);
    await showToast?.();
    const violations = await findViolations(page, {
      language: config.language,
      runsAxe: AXE_CONFIG_NAMES.includes(configName),
      includesToast: showToast !== undefined,
    });
    for (const violation of violations) {
      configsByViolation.set(violation, [...(configsByViolation.get(violation) ?? []), configName]);
    }
  }
  return [
    ...[...configsByViolation].map(([violation, names]) => `${violation} (${names.join(', ')})`),
    ...(await getConsoleErrors(page)),
  ];
}

for (const [title, scenario] of Object.entries(SCENARIOS)) {
  test(`no violation in any state or display config: ${title}`, async ({ world }) => {
    test.slow();
    await runScenario(scenario, world, async state => {
      expect.soft(await checkAllConfigs(state), state.name).toEqual([]);
    });
  });
}
