import { RESEND_DELAY_SECONDS } from '@vos/domain/auth/one-time-code';
import { HOUR_MS } from '@vos/domain/values/duration';
import { parseIndianMobile } from '@vos/domain/values/phone';
import type { Context } from '../../context';
import { ApiError } from '../../http/api-error';
import type { RouteRequest } from '../../http/router';
import { issueCode } from './issue-code';

export async function requestSignInCode(
  context: Context,
  { body, clientAddress, now }: RouteRequest<'POST /auth/code'>,
) {
  const { settings, smsSender } = context;
  const phone = parseIndianMobile(body.phone);
  if (!phone) throw new ApiError('PHONE_INVALID');

  await issueCode(context, {
    recipient: phone,
    sharedLimits: [
      {
        key: `sms:${clientAddress}`,
        maxCount: settings.CODES_PER_ADDRESS_PER_HOUR,
        windowMs: HOUR_MS,
      },
      { key: 'sms', maxCount: settings.CODES_PER_HOUR, windowMs: HOUR_MS },
    ],
    sendCode: (code) => smsSender.sendCode({ phone, code, language: body.language ?? 'en' }),
    now,
  });
  return { phone, resendAfterSeconds: RESEND_DELAY_SECONDS };
}
