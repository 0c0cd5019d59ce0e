import type { ReactElement } from 'react';
import { Stack, Text } from '../../components';
import { useOperatorLinks } from '../help/use-operator-links';
import { LegalLinks } from './LegalLinks';

export function LegalNotice(): ReactElement {
  const hasLinks = useOperatorLinks().legalLinks.length > 0;
  return (
    <Stack align="center">
      <Text variant="footnote" color="textSecondary" align="center">
        {hasLinks
          ? 'We e-mail you a code.\nBy signing in you accept our'
          : 'We e-mail you a code. No password needed.'}
      </Text>
      <LegalLinks />
    </Stack>
  );
}
