import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { normalizeName } from '@vos/domain/profile/name';
import { MAX_NAME_LENGTH } from '@vos/domain/values/limits';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { useStrings } from '../../i18n/use-strings';
import { FailureNotice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { FormTextField } from '../../ui/text-field';
import { WriteButton } from '../../ui/write-button';
import { DiscardGuard } from './discard-guard';
import { useProfile, useUpdateProfile } from './queries';
import { profileStrings } from './strings';

export function EditNameScreen() {
  const t = useStrings(profileStrings);
  const navigation = useNavigation();
  const currentName = useProfile().data?.name ?? '';
  const updateProfile = useUpdateProfile();
  const schema = object({
    name: string()
      .transform(normalizeName)
      .required(t('nameEmpty'))
      .max(MAX_NAME_LENGTH, t('nameTooLong', { maxLength: MAX_NAME_LENGTH })),
  });
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { name: currentName } });
  const submitForm = () => void form.handleSubmit((changes) => updateProfile.mutate(changes))();

  // An effect, so that the guard is lifted before the screen closes.
  useEffect(() => {
    if (updateProfile.isSuccess) navigation.goBack();
  }, [updateProfile.isSuccess, navigation]);

  return (
    <Screen
      title={t('name')}
      footer={
        <>
          <FailureNotice error={updateProfile.error} />
          <WriteButton label={t('save')} isBusy={updateProfile.isPending} onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('nameLabel')}
        hint={t('nameHint')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <DiscardGuard hasChanges={form.formState.isDirty && !updateProfile.isSuccess} />
    </Screen>
  );
}
