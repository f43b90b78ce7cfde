import type { PropsWithChildren } from 'react';
import { Stack } from './layout';
import { Text } from './text';
import { spacing } from './theme';

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Stack gap="md" style={{ marginTop: spacing.sm }}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {children}
    </Stack>
  );
}
