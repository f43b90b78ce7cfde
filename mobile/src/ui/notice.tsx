import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useFormatters } from '../i18n/use-formatters';
import { Icon, type IconGlyph } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { radii, spacing, useColors, type Tone } from './theme';
import { useIosAnnouncement } from './use-ios-announcement';

const DEFAULT_ICONS = {
  muted: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconGlyph;
}

export function Notice({ text, title, tone = 'muted', icon = DEFAULT_ICONS[tone] }: NoticeProps) {
  useIosAnnouncement(tone === 'error' ? text : undefined);
  const style = {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: useColors()[`${tone}Tint`],
  };
  return (
    <Row
      accessible
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      gap="md"
      style={style}
    >
      <Icon glyph={icon} color={tone} />
      <Stack fill>
        {title ? <Text variant="label">{title}</Text> : null}
        <Text variant={title ? 'caption' : 'body'}>{text}</Text>
      </Stack>
    </Row>
  );
}

/** The sentence for a failed request. Renders nothing while `error` is null. */
export function FailureNotice({ error }: { error: unknown }) {
  const { formatFailure } = useFormatters();
  return error ? <Notice tone="error" text={formatFailure(error)} /> : null;
}
