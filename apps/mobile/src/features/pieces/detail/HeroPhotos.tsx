import { useNavigation } from '@react-navigation/native';
import type { Piece } from '@worthrobe/contract';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Row, Text, Touchable } from '../../../components';
import { createStyles, RADII, SPACING } from '../../../theme';
import { describePhotoIndex, PhotoPager } from '../../photos/PhotoPager';
import { PieceImage } from '../PieceImage';
import { Fade } from './Fade';

/** Of the window's height. The rest holds the title, the figures and their evidence labels. */
const HEIGHT_FRACTION = 0.46;

export function HeroPhotos({ piece }: { piece: Piece }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const { photoKeys } = piece;

  return (
    <View style={styles.hero}>
      <PhotoPager
        photoKeys={photoKeys}
        height={Math.min(width, Math.round(height * HEIGHT_FRACTION))}
        onIndexChange={setPageIndex}
        renderPhoto={(photoKey, index) => (
          <Touchable
            aria-label={describePhotoIndex(index, photoKeys.length)}
            accessibilityHint="Opens the whole photo"
            onPress={() => navigation.navigate('PhotoViewer', { photoKeys, initialIndex: index })}
            style={styles.page}
          >
            <PieceImage
              piece={{ ...piece, photoKeys: [photoKey] }}
              variant="full"
              style={styles.photo}
            />
          </Touchable>
        )}
      />
      <Fade opacities={[0.7, 0.4, 0]} style={{ top: 0, height: insets.top + SPACING.gutter }} />
      <Fade opacities={[0, 0.04, 0.16, 0.38, 0.66, 0.9, 1]} style={styles.bottomFade} />
      <Row aria-hidden gap="xs" style={styles.counter}>
        {photoKeys.length > 1 ? (
          <Text variant="mono">
            {pageIndex + 1}/{photoKeys.length}
          </Text>
        ) : null}
        <Icon icon={Maximize2} size={14} />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // A photo can have any color, so the title overlaps only the opaque end of its fade.
  hero: { marginBottom: -SPACING.md },
  page: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  photo: { borderWidth: 0, borderRadius: 0 },
  bottomFade: { bottom: -1, height: '22%' },
  counter: {
    position: 'absolute',
    right: SPACING.gutter,
    bottom: SPACING.lg,
    minHeight: 30,
    paddingHorizontal: 7,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
