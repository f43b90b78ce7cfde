import { useEffect, useEffectEvent, useRef } from 'react';
import { useApi, useConnection } from '../../api/context';
import { defineStrings } from '../../i18n/define-strings';
import { useStrings } from '../../i18n/use-strings';
import { ignoreError } from '../../lib/ignore-error';
import { useServices } from '../../ports/services';

const channelStrings = defineStrings({
  en: { standard: 'Order, service and warranty updates', urgent: 'Roadside assistance' },
  hi: { standard: 'ऑर्डर, सर्विस और वारंटी की जानकारी', urgent: 'रोडसाइड सहायता' },
});

/**
 * Asks for permission and registers the push token, each once per launch. Until a token is
 * registered, it tries again whenever the socket changes state, as on a return from the settings.
 */
export function usePushRegistration(): void {
  const t = useStrings(channelStrings);
  const api = useApi();
  const { push } = useServices();
  const isSocketOpen = useConnection((connection) => connection.isSocketOpen);
  const permissionRef = useRef<Promise<void>>(undefined);
  const isRegisteredRef = useRef(Promise.resolve(false));

  const registerToken = useEffectEvent(async () => {
    permissionRef.current ??= push
      .requestPermission({ standard: t('standard'), urgent: t('urgent') })
      .catch(ignoreError);
    await permissionRef.current;
    const pushToken = await push.getToken();
    if (pushToken) await api.callRoute('PUT /me/push-token', { body: { pushToken } });
    return pushToken !== undefined;
  });

  useEffect(() => {
    isRegisteredRef.current = isRegisteredRef.current
      .then((isRegistered) => isRegistered || registerToken())
      .catch(() => false);
  }, [isSocketOpen]);
}
