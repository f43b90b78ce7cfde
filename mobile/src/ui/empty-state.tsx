import type { PropsWithChildren } from 'react';
import { IconBadge, type IconGlyph } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { spacing, type Tone } from './theme';

interface EmptyStateProps extends PropsWithChildren {
  icon?: IconGlyph;
  tone?: Tone;
  title: string;
  text: string;
}

/** Stands in place of a screen's content. `children` are the actions that lead on from it. */
export function EmptyState({ icon, tone = 'muted', title, text, children }: EmptyStateProps) {
  return (
    <Stack gap="xl" style={{ paddingVertical: spacing.xl }}>
      <Stack gap="sm" align="center">
        {icon && <IconBadge glyph={icon} tone={tone} size={64} />}
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {text}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}
