import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Text, Touchable } from '../../components';
import { useApiQuery } from '../../sync';
import { useOpenLink } from '../evidence/use-open-link';

/** The terms and the privacy policy, as far as the server's operator has set them. */
export function useLegalLinks(): { label: string; url: string }[] {
  const { data: serverInfo } = useApiQuery('getServerInfo', {});
  return [
    { label: 'Terms', url: serverInfo?.termsUrl },
    { label: 'Privacy policy', url: serverInfo?.privacyUrl },
  ].flatMap(({ label, url }) => (url ? [{ label, url }] : []));
}

export function LegalLinks(): ReactElement {
  const openLink = useOpenLink();
  return (
    <Row gap="lg" justify="center" wrap>
      {useLegalLinks().map(({ label, url }) => (
        <Touchable key={label} role="link" onPress={() => openLink(url)}>
          <Text variant="footnote" color="textSecondary" align="center" style={styles.link}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
