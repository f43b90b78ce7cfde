/** Android notification channel ids: the app creates them and the server addresses them. */
export const PUSH_CHANNELS = { standard: 'updates', urgent: 'roadside' };
