import { setTimeout as pause } from 'node:timers/promises';
import { onCall, onRequest } from 'firebase-functions/https';
import { SECOND } from '@domain/shared/time';
import type { Services } from '../../functions/core/services';
import type { Trigger } from '../../functions/core/module';
import { defineFunctions } from '../../functions/firebase/define';
import { createPlatformServices } from '../../functions/firebase/platform';
import { getJobCollection } from '../../functions/jobs/job';
import { sweep } from '../../functions/jobs/runner';
import { createSmtpMailer } from '../../functions/mail/smtp';
import { CONSOLE_COLLECTIONS } from '../../functions/operator/validate';
import { registry } from '../../functions/registry';
import { HOST, PORTS, REGION } from '../emulator/ports';
import type { ConsoleChanges } from './runDueJobs';
import { loadStandIns, recordingPushSender, SAMPLE_SELLER } from './standIns';

/** How long to wait for jobs that another worker is running. */
const JOB_WAIT_TIMEOUT_MS = 20 * SECOND;

// With this set, Google's libraries believe that they are in the cloud and call its metadata server.
delete process.env.K_SERVICE;

const platform = createPlatformServices();
const { db } = platform;
const standIns = {
  // A line for each command would bury the output of the tests and of the simulated fleet.
  log: { ...platform.log, info() {} },
  push: recordingPushSender(db),
  mailer: createSmtpMailer({
    url: `smtp://${HOST}:${PORTS.smtp}`,
    from: 'Fjordvei <post@fjordvei.example>',
  }),
  seller: SAMPLE_SELLER,
  operatorEmail: 'operator@example.com',
  // The poller finds due jobs by itself.
  scheduler: { wake: async () => {} },
};

async function services(): Promise<Services> {
  return { ...platform, ...standIns, registry, ...(await loadStandIns(db)) };
}

async function anyJobRunning({ clock }: Services): Promise<boolean> {
  return !(await getJobCollection(db).where('leasedUntil', '>', clock.now()).limit(1).get()).empty;
}

/** Production retries a failed trigger. The emulator kills the worker, with its calls in flight. */
function addRetry({ collection, run }: Trigger): Trigger {
  return {
    collection,
    run: (current, id) =>
      run(current, id)
        .catch(() => run(current, id))
        .catch(error => current.log.error(`The trigger on ${collection}/${id} failed.`, error)),
  };
}

/** consoleListener.ts runs these. */
function isBatched({ collection }: Trigger): boolean {
  return CONSOLE_COLLECTIONS.some(each => each === collection);
}

const batchedTriggers = Object.values(registry.triggers).filter(isBatched).map(addRetry);
const emulatedTriggers = Object.entries(registry.triggers)
  .filter(([, trigger]) => !isBatched(trigger))
  .map(([name, trigger]): [string, Trigger] => [name, addRetry(trigger)]);

const region = REGION;
module.exports = {
  ...defineFunctions({ region, services }, Object.fromEntries(emulatedTriggers)),

  sweepJobs: onRequest({ region }, async (_request, response) => {
    await sweep(await services());
    response.sendStatus(204);
  }),
  runConsoleTriggers: onRequest({ region }, async (request, response) => {
    const { collection, ids }: ConsoleChanges = request.body;
    const current = await services();
    for (const trigger of batchedTriggers.filter(each => each.collection === collection)) {
      await Promise.all(ids.map(id => trigger.run(current, id)));
    }
    response.sendStatus(204);
  }),
  runDueJobs: onRequest({ region }, async (_request, response) => {
    const giveUpAt = Date.now() + JOB_WAIT_TIMEOUT_MS;
    // Twice in a row, since another worker may finish a job and enqueue one between the two looks.
    for (let quiet = 0; quiet < 2 && Date.now() < giveUpAt;) {
      const current = await services();
      const ran = await sweep(current);
      const waiting = ran === 0 && (await anyJobRunning(current));
      quiet = ran > 0 || waiting ? 0 : quiet + 1;
      if (waiting) await pause(50);
    }
    response.sendStatus(204);
  }),

  // The benchmark's baselines.
  bareCall: onCall({ region }, () => null),
  bareTransaction: onCall<number>({ region }, ({ auth, data }) =>
    db.runTransaction(async tx => {
      const { ref } = await tx.get(db.doc(`users/${auth?.uid}`));
      tx.update(ref, { createdAt: data });
    }),
  ),
};
