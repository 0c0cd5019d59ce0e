import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components';
import { PieceImage } from './PieceImage';

export function IllustrationFan(): ReactElement {
  return (
    <Row>
      <PieceImage piece={{ category: 'watch', name: 'green gold' }} size={68} style={styles.left} />
      <PieceImage piece={{ category: 'sneakers', name: 'red' }} size={84} style={styles.middle} />
      <PieceImage piece={{ category: 'bag', name: 'brown' }} size={68} style={styles.right} />
    </Row>
  );
}

const styles = StyleSheet.create({
  left: { marginRight: -10, transform: [{ rotate: '-10deg' }] },
  middle: { zIndex: 1 },
  right: { marginLeft: -10, transform: [{ rotate: '10deg' }] },
});
