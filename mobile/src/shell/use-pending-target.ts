import {
  parseDeepLink,
  parseNotificationTarget,
  type NotificationTarget,
} from '@vos/domain/notifications/target';
import { useEffect, useState } from 'react';
import { useServices } from '../ports/services';

export interface PendingTarget {
  target: NotificationTarget | undefined;
  setTarget: (target: NotificationTarget | undefined) => void;
}

/** Holds the screen that a push or a deep link asks for until the customer is signed in. */
export function usePendingTarget(): PendingTarget {
  const { push, launcher } = useServices();
  const [target, setTarget] = useState<NotificationTarget>();

  useEffect(() => push.subscribeToTaps((data) => setTarget(parseNotificationTarget(data))), [push]);
  useEffect(
    () => launcher.subscribeToLinks((url) => setTarget((current) => parseDeepLink(url) ?? current)),
    [launcher],
  );

  return { target, setTarget };
}
