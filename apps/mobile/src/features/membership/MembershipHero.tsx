import type { ReactElement } from 'react';
import { Stack, Text } from '../../components';
import { IllustrationFan } from '../pieces/IllustrationFan';

export function MembershipHero({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  return (
    <Stack gap="sm" align="center">
      <IllustrationFan />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Stack>
  );
}
