import { randomUUID } from 'node:crypto';
import { HTTPException } from 'hono/http-exception';

const statuses: Partial<Record<string, 400 | 401 | 403 | 404 | 429 | 500>> = {
  invalid_request: 400,
  unsupported_grant_type: 400,
  invalid_client: 401,
  access_denied: 403,
  'account-header-required': 400,
  'invalid-request': 400,
  'expired-token': 401,
  'invalid-token': 401,
  'token-revoked': 401,
  'ip-not-allowed': 403,
  'account-not-found': 404,
  'rate-limit-exceeded': 429,
  maintenance: 500,
};

/** Toss's reply for an error code, ready to throw. OAuth's codes, with underscores, have OAuth's shape. */
export function refusal(asked: string) {
  const code = asked in statuses ? asked : 'internal-error';
  const status = statuses[code] ?? 500;
  const error = code.includes('_') ? code : { requestId: randomUUID(), code, message: '' };
  const headers = status === 429 ? { 'Retry-After': '1' } : undefined;
  return new HTTPException(status, { res: Response.json({ error }, { headers }) });
}
