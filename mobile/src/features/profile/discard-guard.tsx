import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useStrings } from '../../i18n/use-strings';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { profileStrings } from './strings';

/** Asks before the screen closes while `hasChanges` is set. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const t = useStrings(profileStrings);
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const keepEditing = () => setBlockedAction(undefined);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <Sheet title={t('discardTitle')} onClose={keepEditing}>
      <Button label={t('keepEditing')} onPress={keepEditing} />
      <Button
        variant="destructive"
        label={t('discard')}
        onPress={() => navigation.dispatch(blockedAction)}
      />
    </Sheet>
  );
}
