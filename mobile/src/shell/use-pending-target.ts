import {
  parseDeepLink,
  parseNotificationTarget,
  type NotificationTarget,
} from '@vos/domain/notifications/target';
import { useEffect, useState } from 'react';
import { useServices } from '../ports/services';

interface Target extends NotificationTarget {
  isFromPush?: boolean;
}

export interface PendingTarget {
  target: Target | undefined;
  setTarget: (target: Target | undefined) => void;
}

/** Holds the screen that a push or a deep link asks for until the customer is signed in. */
export function usePendingTarget(): PendingTarget {
  const { push, launcher } = useServices();
  const [target, setTarget] = useState<Target>();

  useEffect(
    () =>
      push.subscribeToTaps((data) => {
        const pushTarget = parseNotificationTarget(data);
        setTarget(pushTarget && { ...pushTarget, isFromPush: true });
      }),
    [push],
  );
  useEffect(
    () => launcher.subscribeToLinks((url) => setTarget((current) => parseDeepLink(url) ?? current)),
    [launcher],
  );

  return { target, setTarget };
}
