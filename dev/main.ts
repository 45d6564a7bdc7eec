import './env-file';
import { listen } from '@wontak/api/http/listen';
import { networkInterfaces } from 'node:os';
import { developmentDatabase } from './database';
import { spawnExpo } from '../scripts/expo';
import { signInCodeIn } from './mail/inbox';
import { lifelikePace } from './model/pace';
import { APP_RETURN_URL } from './oidc/walk';
import { startStack } from './stack';
import { publishWelcomeOnce } from './welcome-notice';

const webPort = process.env.WEB_PORT || '8081';
const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((network) => network?.family === 'IPv4' && !network.internal)?.address;

async function develop() {
  const expoHosts = ['localhost', '127.0.0.1', lanAddress]
    .filter(Boolean)
    .map((host) => `${host}:${webPort}`);
  const { api, standIns } = await startStack({
    port: Number(process.env.DEV_PORT || 8788),
    modelPace: lifelikePace,
    settings: {
      PUBLIC_URL: `http://localhost:${process.env.PORT || 8787}`,
      CORS_ORIGINS: expoHosts.map((host) => `http://${host}`).join(),
      APP_RETURN_URLS: [APP_RETURN_URL, ...expoHosts.map((host) => `exp://${host}/--/sign-in`)].join(),
      // The sample market has no call limit, and at the real pace the sample investor takes seconds longer.
      KIS_PACE_MS: process.env.KIS_BASE_URL ? undefined : '10',
      ...process.env,
      DATABASE_URL: await developmentDatabase(),
    },
    onMail: (mail) => console.log(`Sign-in code for ${mail.to}: ${signInCodeIn(mail)}`),
  });
  await publishWelcomeOnce(api.services);
  console.log(`\n  API       http://localhost:${api.port}/v1\n  Dev page  ${standIns.url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());
  if (process.argv.includes('--api-only')) return;

  console.log(`  Web       http://localhost:${webPort}`);
  if (lanAddress) console.log(`  Phone     exp://${lanAddress}:${webPort}\n`);
  const { MODEL_BASE_URL, KIS_BASE_URL } = api.services.settings;
  // A phone cannot reach the dev server, which is on loopback, so the store gets a port of its own.
  const store = await listen(standIns.store.app, { port: 0 });
  const expo = spawnExpo(new URL('mobile', import.meta.url), ['start', '--port', webPort], {
    EXPO_PUBLIC_API_PORT: String(api.port),
    EXPO_PUBLIC_STORE_PORT: String(store.port),
    EXPO_PUBLIC_SAMPLE_DATA: String(
      [MODEL_BASE_URL, KIS_BASE_URL].some((url) => url.startsWith(standIns.url)),
    ),
  });
  expo.once('exit', (code) => process.exit(code));
  process.once('exit', () => expo.kill());
}

await develop().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
