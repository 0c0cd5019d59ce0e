import type { PublicPiece } from '@worthrobe/contract';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, Touchable } from '../../components';
import { createStyles, RADII, useTheme } from '../../theme';
import type { WishlistSaver } from './use-wishlist-saver';

interface SaveButtonProps {
  piece: PublicPiece;
  saver: WishlistSaver;
}

/** Lies over the corner of a picture, so it is drawn smaller than its touch target. */
export function SaveButton({ piece, saver }: SaveButtonProps): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const saveState = saver.getSaveState(piece);
  if (saveState === 'own') return null;

  const isSaved = saveState === 'saved';
  const isSaving = saveState === 'saving';
  return (
    <Touchable
      aria-label={isSaved ? `Open your saved ${piece.name}` : `Save ${piece.name} to Wishlist`}
      aria-busy={isSaving}
      disabled={isSaving}
      onPress={() => saver.saveOrOpenCopy(piece)}
      style={styles.target}
    >
      <View style={[styles.circle, isSaved ? styles.savedCircle : null]}>
        {isSaving ? (
          <ActivityIndicator size="small" color={colors.text} />
        ) : (
          <Icon
            icon={isSaved ? BookmarkCheck : Bookmark}
            size={16}
            color={isSaved ? 'onAccent' : 'text'}
          />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  savedCircle: { backgroundColor: colors.accent },
}));
