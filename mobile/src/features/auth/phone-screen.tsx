import { yupResolver } from '@hookform/resolvers/yup';
import { errors } from '@vos/domain/errors';
import { maker } from '@vos/domain/maker';
import { parseIndianMobile } from '@vos/domain/values/phone';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { useStore } from 'zustand';
import { useStrings } from '../../i18n/use-strings';
import { useDeviceStore } from '../../storage/device-state';
import { Button } from '../../ui/button';
import { HelplineButton } from '../../ui/call-button';
import { CarPicture } from '../../ui/car/car-picture';
import { LanguagePicker } from '../../ui/language-picker';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { FormTextField } from '../../ui/text-field';
import { useRequestCode, type SentCode } from './queries';
import { useSessionManager } from './session-manager';
import { SignInFailure } from './sign-in-failure';
import { authStrings } from './strings';

interface PhoneScreenProps {
  initialPhone: string;
  privacyLink: ReactNode;
  onSent: (sentCode: SentCode) => void;
}

export function PhoneScreen({ initialPhone, privacyLink, onSent }: PhoneScreenProps) {
  const t = useStrings(authStrings);
  const expiredText = useStrings(errors.UNAUTHENTICATED);
  const deviceStore = useDeviceStore();
  const endReason = useStore(useSessionManager().store, (state) => state.endReason);
  const requestCode = useRequestCode(onSent);

  const schema = object({
    phone: string().transform(parseIndianMobile).required(useStrings(errors.PHONE_INVALID)),
  });
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { phone: initialPhone } });
  const submitForm = () => void form.handleSubmit(({ phone }) => requestCode.mutate(phone))();

  return (
    <Screen
      title={useStrings(maker.name)}
      footer={
        <>
          <SignInFailure error={requestCode.error} />
          <Button label={t('sendCode')} isBusy={requestCode.isPending} onPress={submitForm} />
          <HelplineButton variant="text" />
        </>
      }
    >
      {endReason === 'expired' && <Notice tone="warning" text={expiredText} />}
      {endReason === 'accountDeleted' && <Notice tone="success" text={t('accountDeleted')} />}
      <Stack gap="lg" justify="center" style={{ flexGrow: 1 }}>
        <CarPicture bodyStyle="SUV" colour={Object.keys(maker.paints)[0] ?? ''} />
        <Text variant="display" role="heading">
          {t('welcome')}
        </Text>
      </Stack>
      <LanguagePicker
        onChange={(language) => {
          form.clearErrors();
          deviceStore.setState({ language });
        }}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('phoneLabel')}
        hint={t('phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {privacyLink}
    </Screen>
  );
}
