import { Card } from '../../ui/card';
import { Icon, type IconGlyph } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';

interface StatementListProps {
  title: string;
  icon: IconGlyph;
  tone: Tone;
  statements: string[];
}

export function StatementList({ title, icon, tone, statements }: StatementListProps) {
  return (
    <Section title={title}>
      <Card>
        {statements.map((statement) => (
          <Row key={statement} gap="md" align="flex-start">
            <Icon glyph={icon} color={tone} />
            <Text>{statement}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
