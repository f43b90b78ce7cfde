import type { Home } from '@vos/domain/home/contract';
import { HelplineButton } from '../../ui/call-button';

/** `home` is undefined while nothing is loaded or cached. */
export function RoadsideButton(_props: { home: Home | undefined }) {
  return <HelplineButton variant="roadside" />;
}

export function LiveRequestCards(_props: { home: Home }) {
  return null;
}
