import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Text, Touchable } from '../../components';
import { useOpenLink } from '../evidence/use-open-link';
import { useOperatorLinks } from '../help/use-operator-links';

export function LegalLinks(): ReactElement {
  const openLink = useOpenLink();
  const { legalLinks } = useOperatorLinks();
  return (
    <Row gap="xs" align="flex-start" justify="center" wrap>
      {legalLinks.map(({ label, url }, index) => (
        <Fragment key={label}>
          {index > 0 ? (
            <Text variant="footnote" color="textSecondary">
              and
            </Text>
          ) : null}
          <Touchable role="link" onPress={() => openLink(url)}>
            <Text variant="footnote" color="textSecondary" align="right" style={styles.link}>
              {label}
            </Text>
          </Touchable>
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
