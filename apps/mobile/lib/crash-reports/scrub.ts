import type { ErrorEvent, Exception } from '@sentry/react-native';

// A message can quote anything that the code was holding, so only a phrase of the engine's or React's is kept.
const FIXED_PHRASE =
  /Minified React error #\d+|Cannot (read|set|destructure) propert(y|ies)|is not (a function|an object|iterable|defined)|Maximum (call stack size|update depth) exceeded|Invalid time value/;

// A browser names the page's address, and so perhaps a stock, for a frame that it cannot place in a file.
const CODE_FILE = /\.(js|jsbundle|bundle|hbc)$/;

const scrubException = ({ type, value, mechanism, stacktrace }: Exception): Exception => ({
  type,
  value: value?.match(FIXED_PHRASE)?.[0] ?? '(withheld)',
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: {
    frames: stacktrace?.frames
      ?.filter(({ filename = '' }) => CODE_FILE.test(filename))
      .map(({ filename, function: name, lineno, colno, in_app }) => ({
        filename,
        function: name,
        lineno,
        colno,
        in_app,
      })),
  },
});

/** Builds the report anew from what may leave the device, so that whatever else Sentry gathers stays behind. */
export function scrubReport(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  const { os, device } = event.contexts ?? {};
  const browser = event.request?.headers?.['User-Agent'];
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    exception: { values: event.exception?.values?.map(scrubException) },
    contexts: {
      os: os && { name: os.name, version: os.version },
      device: device && { model: device.model },
    },
    request: browser ? { headers: { 'User-Agent': browser } } : undefined,
  };
}
