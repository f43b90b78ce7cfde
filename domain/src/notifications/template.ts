import type { Localized } from '../values/language';
import type { NotificationCategory } from './categories';
import type { NotificationTarget } from './target';

export interface NotificationContent {
  category: NotificationCategory;
  screen: NotificationTarget['screen'];
  /** Shown on a lock screen, so it holds no rejection reason and no position. */
  text: Localized<{ title: string; body: string }>;
}

/** Renderers by `notifications.kind`. Each takes the `params` that its trigger or job wrote. */
export type NotificationTemplates = Record<string, (params: never) => NotificationContent>;
