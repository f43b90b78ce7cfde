/** The BroadcastChannel on which the desk hands a tapped push's data to the browser build. */
export const PUSH_TAP_CHANNEL = 'push-tap';
