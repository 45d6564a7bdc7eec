import { HTTPException } from 'hono/http-exception';

const refusals: Partial<Record<string, [status: 200 | 403 | 500, message: string]>> = {
  EGW00103: [403, '유효하지 않은 AppKey입니다.'],
  EGW00105: [403, '유효하지 않은 AppSecret입니다.'],
  EGW00133: [403, '접근토큰 발급 잠시 후 다시 시도하세요(1분당 1회)'],
  EGW00121: [500, '유효하지 않은 token 입니다.'],
  EGW00123: [500, '기간이 만료된 token 입니다.'],
  EGW00201: [500, '초당 거래건수를 초과하였습니다.'],
  OPSQ0002: [200, '없는 서비스 코드 입니다'],
  OPSQ2000: [200, 'ERROR : INPUT INVALID_CHECK_ACNO'],
  OPSQ2001: [200, 'ERROR INPUT FIELD NOT FOUND'],
};

/** KIS's reply for an error code, ready to throw. The token call has an error shape of its own. */
export function refusal(code: string, detail = '') {
  const [status, message] = refusals[code] ?? [500, '요청을 처리하지 못했습니다.'];
  const body =
    status === 403
      ? { error_code: code, error_description: message }
      : { rt_cd: status === 200 ? '2' : '1', msg_cd: code, msg1: `${message} ${detail}` };
  return new HTTPException(status, { res: Response.json(body) });
}
