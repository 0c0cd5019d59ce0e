import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gradient, Row } from '../../components';
import { SPACING, useBreakpoints, useTheme } from '../../theme';
import type { IllustrationSubject } from '../pieces/illustrations/illustration-colors';
import { PieceImage } from '../pieces/PieceImage';

const COLLAGE_ROWS: IllustrationSubject[][] = [
  [
    { category: 'bag', name: 'teal' },
    { category: 'watch', name: 'black' },
    { category: 'sneakers', name: 'green' },
    { category: 'apparel', name: 'navy' },
  ],
  [
    { category: 'jewelry', name: 'purple' },
    { category: 'sneakers', name: 'red' },
    { category: 'bag', name: 'brown' },
    { category: 'accessory', name: 'yellow' },
  ],
  [
    { category: 'sneakers', name: 'blue' },
    { category: 'bag', name: 'burgundy' },
    { category: 'watch', name: 'green gold' },
    { category: 'apparel', name: 'green' },
  ],
  [
    { category: 'accessory', name: 'brown' },
    { category: 'jewelry', name: 'teal' },
    { category: 'sneakers', name: 'blue' },
    { category: 'bag', name: 'orange' },
  ],
];

/** Fills its parent and fades into the background. */
export function WelcomeCollage(): ReactElement {
  const { colors } = useTheme();
  const tileSize = useBreakpoints().contentWidth * 0.42;
  const fadeStops = [0, 0.35, 0.75, 0.96, 1].map((opacity) => ({
    color: colors.background,
    opacity,
  }));
  return (
    <View style={styles.frame}>
      <View style={[styles.grid, { top: tileSize * -0.62 }]}>
        {COLLAGE_ROWS.map((pieces, rowIndex) => (
          <Row key={rowIndex} gap="md">
            {pieces.map((piece) => (
              <PieceImage key={piece.category} piece={piece} size={tileSize} style={styles.tile} />
            ))}
          </Row>
        ))}
      </View>
      <Gradient stops={fadeStops} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, alignItems: 'center', overflow: 'hidden' },
  grid: { position: 'absolute', gap: SPACING.md, transform: [{ rotate: '-12deg' }] },
  tile: { borderRadius: 20 },
  fade: { position: 'absolute', right: 0, bottom: -1, left: 0, height: '45%' },
});
