import { errors } from '@vos/domain/errors';

export function buildSuccess(body) {
  return { status: 200, serverTime: String(Date.now()), body };
}

export function buildRefusal(code) {
  return { ...buildSuccess({ code }), status: errors[code].status };
}
