import type { ReactElement } from 'react';
import { Section, Stack, Text } from '../../components';
import { LabelLocations } from './LabelLocations';

export function PhotoIntroduction(): ReactElement {
  return (
    <>
      <Stack gap="xs">
        <Text role="heading" variant="heading">
          Show the piece and its label
        </Text>
        <Text color="textSecondary">
          Worthrobe reads style codes, barcodes and brand names. A screenshot of a listing works
          too.
        </Text>
      </Stack>
      <Section title="Where to find the label" variant="caption">
        <LabelLocations />
      </Section>
    </>
  );
}
