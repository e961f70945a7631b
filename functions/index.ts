import { getFunctions } from 'firebase-admin/functions';
import { onInit, setGlobalOptions } from 'firebase-functions';
import { defineString } from 'firebase-functions/params';
import type { Services } from './core/services';
import { defineFunctions } from './firebase/define';
import { defineJobFunctions, taskQueueWaker } from './firebase/jobFunctions';
import { platformServices } from './firebase/platform';
import { readSettings } from './firebase/settings';
import { smtpMailer } from './mail/mailer';
import { VENDOR_SECRETS, vendors } from './vendors';

const region = defineString('REGION', { default: 'europe-west1' });
setGlobalOptions({ secrets: ['SMTP_URL', ...VENDOR_SECRETS] });

let services: Services;
onInit(() => {
  const { smtp, seller } = readSettings(process.env);
  const platform = platformServices();
  const clock = { now: Date.now };
  const waker = taskQueueWaker(getFunctions(), region.value(), clock);
  services = { ...platform, ...vendors(), clock, waker, seller, mailer: smtpMailer(smtp) };
});

const host = { region, services: () => services };
module.exports = { ...defineFunctions(host), ...defineJobFunctions(host) };
