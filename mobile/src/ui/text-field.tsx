import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { Stack } from './layout';
import { Text } from './text';
import { radii, typeScale, useColors } from './theme';
import { useIosAnnouncement } from './use-ios-announcement';

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'ref'> {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, style, ...props }: TextFieldProps) {
  const colors = useColors();
  const message = error ?? hint;
  useIosAnnouncement(error);
  return (
    <Stack gap="xs">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        {...props}
        mode="outlined"
        aria-label={label}
        accessibilityHint={message}
        error={Boolean(error)}
        outlineStyle={{ borderRadius: radii.control }}
        style={[{ backgroundColor: colors.surface, fontSize: typeScale.heading.fontSize }, style]}
      />
      {message ? (
        <Text
          variant="caption"
          color={error ? 'error' : 'muted'}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {message}
        </Text>
      ) : null}
    </Stack>
  );
}

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a form. Its validation error takes precedence over `error`. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  error,
  onChangeText,
  ...props
}: FormTextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      value={field.value}
      onBlur={field.onBlur}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      error={fieldState.error?.message ?? error}
    />
  );
}
