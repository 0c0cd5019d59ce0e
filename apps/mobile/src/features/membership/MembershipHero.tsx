import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text } from '../../components';
import { SPACING } from '../../theme';
import { PieceImage } from '../pieces/PieceImage';

export function MembershipHero({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  return (
    <Stack gap="sm" align="center">
      <Row justify="center" style={styles.images}>
        <PieceImage
          piece={{ category: 'watch', name: 'green gold' }}
          size={72}
          style={styles.left}
        />
        <PieceImage
          piece={{ category: 'sneakers', name: 'purple' }}
          size={92}
          style={styles.center}
        />
        <PieceImage piece={{ category: 'bag', name: 'burgundy' }} size={72} style={styles.right} />
      </Row>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  images: { paddingBottom: SPACING.xs },
  left: { transform: [{ translateX: 8 }, { rotate: '-10deg' }] },
  center: { zIndex: 1 },
  right: { transform: [{ translateX: -8 }, { rotate: '10deg' }] },
});
