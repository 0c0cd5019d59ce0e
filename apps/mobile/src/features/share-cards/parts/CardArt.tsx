import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { CardContent } from '../card-content';
import { CardPicture, type PicturedPiece } from './CardPicture';

const EMPTY_CLOSET_PICTURE: PicturedPiece = { id: '', name: '', category: 'other', photoKeys: [] };

interface MosaicArtProps {
  content: CardContent;
  style?: StyleProp<ViewStyle>;
}

/** Fills its frame with one picture, or with a mosaic of a closet's pieces. */
export function MosaicArt({ content: { pieces }, style }: MosaicArtProps): ReactElement {
  const pictured = pieces.length > 0 ? pieces : [EMPTY_CLOSET_PICTURE];
  const splitIndex = Math.max(1, Math.floor(pictured.length / 2));
  const columns = [pictured.slice(0, splitIndex), pictured.slice(splitIndex)].filter(
    (column) => column.length > 0,
  );
  return (
    <View style={[styles.mosaic, style]}>
      {columns.map((column, index) => (
        <View key={index} style={styles.column}>
          {column.map((piece) => (
            <CardPicture key={piece.id} piece={piece} style={styles.cell} />
          ))}
        </View>
      ))}
    </View>
  );
}

/** Takes the height that the text leaves: one picture, or a closet's pieces fanned out. */
export function FloatingArt({ content: { pieces } }: { content: CardContent }): ReactElement {
  const [first = EMPTY_CLOSET_PICTURE, second, third] = pieces;
  return (
    <View style={styles.stage}>
      {second ? (
        <View style={styles.fan}>
          {third ? (
            <CardPicture key={third.id} piece={third} style={[styles.tile, styles.leftTile]} />
          ) : null}
          <CardPicture key={first.id} piece={first} style={[styles.tile, styles.frontTile]} />
          <CardPicture key={second.id} piece={second} style={[styles.tile, styles.rightTile]} />
        </View>
      ) : (
        <CardPicture key={first.id} piece={first} isFloating style={styles.single} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { flexDirection: 'row', gap: 2, overflow: 'hidden' },
  column: { flex: 1, gap: 2 },
  cell: { flex: 1 },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  single: { flex: 1, aspectRatio: 1, borderRadius: 14 },
  fan: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  tile: { aspectRatio: 1, borderRadius: 12 },
  frontTile: { height: '84%', zIndex: 1 },
  leftTile: { height: '56%', marginRight: -30, transform: [{ rotate: '-9deg' }] },
  rightTile: { height: '56%', marginLeft: -30, transform: [{ rotate: '9deg' }] },
});
