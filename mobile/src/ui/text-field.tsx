import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Stack } from './layout';
import { Text } from './text';
import { radii, spacing, typeScale, useColors } from './theme';
import { useIosAnnouncement } from './use-ios-announcement';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus'> {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, style, onBlur, ...props }: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const activeColor = error ? colors.error : colors.accent;
  const colorStyle = {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: error || isFocused ? activeColor : colors.outline,
    outlineColor: activeColor,
  };
  const message = error ?? hint;
  useIosAnnouncement(error);
  return (
    <Stack gap="xs">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        {...props}
        aria-label={label}
        accessibilityHint={message}
        cursorColor={activeColor}
        selectionHandleColor={activeColor}
        selectionColor={Platform.select({ ios: activeColor })}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          colorStyle,
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          style,
        ]}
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

const styles = StyleSheet.create({
  input: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
    fontSize: typeScale.heading.fontSize,
  },
  multiline: { minHeight: 112, paddingTop: spacing.lg, textAlignVertical: 'top' },
  // Unlike a wider border, an outline does not move the text.
  focused: { outlineStyle: 'solid', outlineWidth: 1 },
});
