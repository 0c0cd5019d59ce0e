import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { Card, DividedCard, IconTile, Row, Screen, Section, Stack, Text } from '../components';
import { HELP_TOPICS } from '../features/help/help-topics';
import { HelpAnswer } from '../features/help/HelpAnswer';
import { OperatorLinks } from '../features/help/OperatorLinks';

export function HelpScreen(): ReactElement {
  return (
    <Screen title="Help">
      <Card>
        <Row gap="md">
          <IconTile icon={Scale} />
          <Stack fill>
            <Text role="heading" variant="subheading">
              Every value is an estimate
            </Text>
          </Stack>
        </Row>
        <Text color="textSecondary">
          Values are not appraisals, authentication or guaranteed resale prices, and estimated gains
          are not realized profit. Asking and historical prices may differ from completed sales.
        </Text>
      </Card>
      {HELP_TOPICS.map(({ title, answers }) => (
        <Section key={title} title={title} variant="caption">
          <DividedCard>
            {answers.map((answer) => (
              <HelpAnswer key={answer.question} {...answer} />
            ))}
          </DividedCard>
        </Section>
      ))}
      <OperatorLinks />
    </Screen>
  );
}
