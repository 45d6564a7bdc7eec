import '../../dev/env-file';
import { randomUUID } from 'node:crypto';
import { readSettings } from '@wontak/api/settings';
import { startApi } from '@wontak/api/start';
import { apiClient } from '../../dev/api-client';
import { dropDatabase, ensureDatabase } from '../../dev/database';
import { signInCodeIn } from '../../dev/mail/inbox';
import { startStack } from '../../dev/stack';

/** A Thursday at 14:00 in Seoul: KRX is open and New York is closed. */
const TEST_START = new Date('2027-01-07T05:00:00Z');

/** The real API on a database of its own, among stand-ins. Jobs run only when a test asks. */
export async function startTestStack({ settings = {}, ...options } = {}) {
  const database = `wontak_test_${randomUUID().replaceAll('-', '')}`;
  const logLines = [];
  const stack = await startStack({
    startAt: TEST_START,
    logDestination: { write: (line) => logLines.push(line) },
    ...options,
    settings: {
      PORT: '0',
      RUN_JOBS: 'false',
      KIS_PACE_MS: '0',
      LOG_LEVEL: 'info',
      DATABASE_URL: await ensureDatabase(database),
      ...settings,
    },
  });
  const guest = apiClient(stack.apiUrl);

  async function requestCode(email) {
    await guest.post('/auth/email/start', { email });
    return signInCodeIn(stack.standIns.inbox.newestFor(email));
  }

  return {
    ...stack,
    db: stack.api.services.db,
    logLines,
    guest,
    control: apiClient(`${stack.standIns.url}/control`),
    requestCode,

    /** Signs in by the real flow and returns that user's client. */
    async signIn({ email = `${randomUUID()}@example.com`, language = 'ko', consent = true } = {}) {
      const { body } = await guest.post('/auth/email/verify', { email, code: await requestCode(email) });
      const client = apiClient(stack.apiUrl, { token: body.token, language });
      const me = await (consent ? client.post('/me/consent') : client.get('/me'));
      return { ...client, email, id: me.body.id };
    },

    /** One more API in this process, on the same database, clock and stand-ins. The caller stops it. */
    startInstance: () =>
      startApi(readSettings({ ...stack.environment, LOG_LEVEL: 'silent' }), { clock: stack.clock }),

    /** Unlike the schedule, this lets a job's error fail the test. */
    runJob: (name) => stack.api.jobs.find((job) => job.name === name).run(),

    async stop() {
      await stack.stop();
      await dropDatabase(database);
    },
  };
}
