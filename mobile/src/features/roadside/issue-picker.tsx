import { ROADSIDE_ISSUES, type RoadsideIssue } from '@vos/domain/roadside/requests';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Fuel from 'lucide-react-native/icons/fuel';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../i18n/use-strings';
import { Choice } from '../../ui/choice';
import { Icon, type IconGlyph } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { roadsideStrings } from './strings';

const ISSUE_ICONS: Record<RoadsideIssue, IconGlyph> = {
  BREAKDOWN: Wrench,
  FLAT_TYRE: LifeBuoy,
  BATTERY: BatteryWarning,
  ACCIDENT: TriangleAlert,
  LOCKOUT: KeyRound,
  FUEL: Fuel,
};

interface IssuePickerProps {
  selectedIssue: RoadsideIssue;
  onSelect: (issue: RoadsideIssue) => void;
}

export function IssuePicker({ selectedIssue, onSelect }: IssuePickerProps) {
  const t = useStrings(roadsideStrings);
  return (
    <Section title={t('issueQuestion')}>
      <Row
        role="radiogroup"
        aria-label={t('issueQuestion')}
        wrap
        gap="sm"
        align="stretch"
        justify="space-between"
      >
        {ROADSIDE_ISSUES.map((issue) => (
          <Choice
            key={issue}
            isSelected={issue === selectedIssue}
            onSelect={() => onSelect(issue)}
            style={styles.choice}
          >
            <Icon
              glyph={ISSUE_ICONS[issue]}
              size={24}
              color={issue === selectedIssue ? 'accent' : 'muted'}
            />
            <Text variant="label">{t(`issue.${issue}`)}</Text>
          </Choice>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
    minWidth: '48.5%',
    maxWidth: '100%',
    minHeight: 60,
  },
});
