import { maker } from '@vos/domain/maker';
import { CRASH_REPORT_RETENTION_DAYS } from '@vos/domain/privacy/retention';
import { LOCATION_RETENTION_DAYS } from '@vos/domain/roadside/requests';
import { useState } from 'react';
import { useStrings } from '../../i18n/use-strings';
import { Button } from '../../ui/button';
import { HelplineButton } from '../../ui/call-button';
import { Stack } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { noticeStrings } from './notice-strings';
import { privacyStrings } from './strings';

const TOPICS = [
  'account',
  'documents',
  'location',
  'records',
  'faults',
  'sharing',
  'rights',
  'contact',
] as const;

/** A sheet rather than a screen, so that it opens before sign-in too and keeps a typed number. */
export function PrivacyNoticeSheet({ onClose }: { onClose: () => void }) {
  const t = useStrings(noticeStrings);
  const title = useStrings(privacyStrings)('notice');
  const values = {
    maker: useStrings(maker.name),
    positionDays: LOCATION_RETENTION_DAYS,
    reportDays: CRASH_REPORT_RETENTION_DAYS,
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{t('introduction', values)}</Text>
      {TOPICS.map((topic) => (
        <Stack key={topic}>
          <Text variant="heading" role="heading">
            {t(`${topic}.title`)}
          </Text>
          <Text color="muted">{t(`${topic}.text`, values)}</Text>
        </Stack>
      ))}
      <HelplineButton />
    </Sheet>
  );
}

export function PrivacyNoticeButton() {
  const t = useStrings(privacyStrings);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="text" label={t('notice')} onPress={() => setIsOpen(true)} />
      {isOpen && <PrivacyNoticeSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
