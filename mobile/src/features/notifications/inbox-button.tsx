import type { Home } from '@vos/domain/home/contract';

export function InboxButton(_props: { home: Home | undefined }) {
  return null;
}
