import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text, Touchable } from '../../components';
import { useApiQuery } from '../../sync';
import { useOpenLink } from '../evidence/use-open-link';

/** Links to the terms and the privacy policy that the server's operator has set. */
export function LegalNotice(): ReactElement {
  const openLink = useOpenLink();
  const { data: serverInfo } = useApiQuery('getServerInfo', {});
  const links = [
    { label: 'Terms', url: serverInfo?.termsUrl },
    { label: 'Privacy policy', url: serverInfo?.privacyUrl },
  ].flatMap(({ label, url }) => (url ? [{ label, url }] : []));

  return (
    <Stack align="center">
      <Text variant="footnote" color="textSecondary" align="center">
        {links.length > 0
          ? 'We e-mail you a code. By signing in you accept the'
          : 'We e-mail you a code. No password needed.'}
      </Text>
      <Row gap="lg" justify="center" wrap>
        {links.map(({ label, url }) => (
          <Touchable key={label} role="link" onPress={() => openLink(url)}>
            <Text variant="footnote" color="textSecondary" align="center" style={styles.link}>
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
