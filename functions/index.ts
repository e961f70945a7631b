import { getFunctions } from 'firebase-admin/functions';
import { onInit, setGlobalOptions } from 'firebase-functions';
import { defineInt, defineString } from 'firebase-functions/params';
import type { Services } from './core/services';
import { defineFunctions } from './firebase/define';
import { defineJobFunctions, createTaskScheduler } from './firebase/jobFunctions';
import { createPlatformServices } from './firebase/platform';
import { readSettings } from './firebase/settings';
import { createSmtpMailer } from './mail/smtp';
import { registry } from './registry';
import { VENDOR_SECRETS, vendors } from './vendors';

const region = defineString('REGION', { default: 'europe-west1' });
const scaling = {
  minInstances: defineInt('API_MIN_INSTANCES', { default: 0 }),
  maxInstances: defineInt('API_MAX_INSTANCES', { default: 20 }),
};
setGlobalOptions({ secrets: ['SMTP_URL', ...VENDOR_SECRETS] });

let services: Services;
onInit(() => {
  const { smtp, ...operator } = readSettings(process.env);
  const platform = createPlatformServices();
  const clock = { now: Date.now };
  const scheduler = createTaskScheduler(getFunctions(), region.value(), clock);
  services = {
    ...platform,
    ...vendors(),
    ...operator,
    registry,
    clock,
    scheduler,
    mailer: createSmtpMailer(smtp),
  };
});

const deployment = { region, scaling, services: () => services };
module.exports = {
  ...defineFunctions(deployment, registry.triggers),
  ...defineJobFunctions(deployment),
};
