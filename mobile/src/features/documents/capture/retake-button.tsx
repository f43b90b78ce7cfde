import { useState } from 'react';
import { useStrings } from '../../../i18n/use-strings';
import { Button } from '../../../ui/button';
import type { CaptureTarget } from './capture-document';
import { PhotoSourceSheet } from './photo-source-sheet';
import { captureStrings } from './strings';

export function RetakeButton({ target, isPrimary }: { target: CaptureTarget; isPrimary: boolean }) {
  const t = useStrings(captureStrings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        label={t('retake')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PhotoSourceSheet target={target} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
