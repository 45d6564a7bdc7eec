const codesByFault = {
  /** Rate limits and gateway faults, which pass by themselves. */
  passing: [
    'EGW00201',
    'EGW00215',
    'EGW00001',
    'EGW00002',
    'EGW00202',
    'EGW00203',
    'EGW00300',
    'EGW00301',
    'EGW00302',
  ],
  token: ['EGW00121', 'EGW00122', 'EGW00123'],
  /** It will pass, but not within the time that a caller can wait. */
  busy: ['EGW00133'],
  credentials: ['EGW00102', 'EGW00103', 'EGW00104', 'EGW00105', 'EGW00206', 'EGW00304'],
  account: ['OPSQ2000'],
  /** A paper-trading key on the live host, or the reverse. */
  environment: ['EGW02004', 'EGW02006', 'EGW02007', 'MCA00124'],
  /** The rows changed between two pages. */
  changed: ['SYDB0050'],
  request: ['OPSQ2001', 'OPSQ0002', 'EGW00205'],
};

export type KisFault = keyof typeof codesByFault;

export class KisError extends Error {
  override name = 'KisError';

  constructor(
    readonly fault: KisFault,
    readonly code: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(`KIS ${code}: ${message}`, options);
  }
}

/** KIS sends most refusals as HTTP 500 or 200, so the status decides only when the code is unknown. */
export function faultOf(code: string, status: number): KisFault {
  const known = (Object.keys(codesByFault) as KisFault[]).find((fault) => codesByFault[fault].includes(code));
  if (known) return known;
  if (status === 401) return 'token';
  return status === 429 || status >= 500 ? 'passing' : 'request';
}
