import { z } from 'zod';
import { faultOf, KisError } from './kis-error';

export const NO_ROWS = 'KIOK0560';

const KisReply = z
  .looseObject({
    rt_cd: z.string(),
    msg_cd: z.string(),
    msg1: z.string(),
    error_code: z.string(),
    error_description: z.string(),
  })
  .partial();
export type KisReply = z.infer<typeof KisReply>;

/** Makes one request. Anything but success is thrown as a `KisError`. */
export async function send(url: string, request: RequestInit, timeoutMs: number) {
  const { status, headers, reply } = await exchange(url, request, timeoutMs);
  if (reply.rt_cd === '0' || reply.msg_cd === NO_ROWS || 'access_token' in reply) {
    return { reply, hasMore: ['F', 'M'].includes(headers.get('tr_cont') ?? '') };
  }
  const code = reply.msg_cd ?? reply.error_code ?? `HTTP ${status}`;
  throw new KisError(faultOf(code, status), code, (reply.msg1 ?? reply.error_description ?? '').trim());
}

async function exchange(url: string, request: RequestInit, timeoutMs: number) {
  try {
    // Following a redirect would hand the key and secret to another host.
    const response = await fetch(url, {
      ...request,
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    return {
      status: response.status,
      headers: response.headers,
      reply: KisReply.parse(await response.json()),
    };
  } catch (cause) {
    throw new KisError('passing', 'NO_REPLY', 'no readable reply', { cause });
  }
}
