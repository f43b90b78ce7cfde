import { useEffect, useEffectEvent, useRef } from 'react';
import { useApi, useConnection } from '../../api/context';
import { defineStrings } from '../../i18n/define-strings';
import { useStrings } from '../../i18n/use-strings';
import { useServices } from '../../ports/services';

const channelStrings = defineStrings({
  en: { standard: 'Order, service and warranty updates', urgent: 'Roadside assistance' },
  hi: { standard: 'ऑर्डर, सर्विस और वारंटी की जानकारी', urgent: 'रोडसाइड सहायता' },
});

/** Registers the push token once per launch. A failure is retried when the socket next changes state. */
export function usePushRegistration(): void {
  const t = useStrings(channelStrings);
  const api = useApi();
  const { push } = useServices();
  const isSocketOpen = useConnection((connection) => connection.isSocketOpen);
  const registrationRef = useRef<Promise<void>>(undefined);

  const registerToken = useEffectEvent(async () => {
    const pushToken = await push.requestToken({ standard: t('standard'), urgent: t('urgent') });
    if (pushToken) await api.callRoute('PUT /me/push-token', { body: { pushToken } });
  });

  useEffect(() => {
    registrationRef.current ??= registerToken().catch(() => (registrationRef.current = undefined));
  }, [isSocketOpen]);
}
