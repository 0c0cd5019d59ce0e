import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import { createStyles, RADII, SPACING } from '../../theme';
import { PieceImage } from '../pieces/PieceImage';

interface PhotoTileProps {
  photoKey: string;
  label: string;
  isCover: boolean;
  hasFailed: boolean;
  onPress: () => void;
}

export function PhotoTile(props: PhotoTileProps): ReactElement {
  const { photoKey, label, isCover, hasFailed, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable aria-label={hasFailed ? `${label}, not uploaded` : label} onPress={onPress}>
      <PieceImage piece={{ name: '', category: 'other', photoKeys: [photoKey] }} />
      {hasFailed ? (
        <View style={styles.failure}>
          <Icon icon={CircleAlert} size={24} color="danger" />
        </View>
      ) : null}
      {isCover && !hasFailed ? (
        <View style={styles.cover}>
          <Text variant="small" maxFontSizeMultiplier={1}>
            Cover
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  failure: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.danger,
    borderRadius: RADII.control,
    backgroundColor: colors.dangerSoft,
    opacity: 0.88,
  },
  cover: {
    position: 'absolute',
    bottom: SPACING.xs,
    left: SPACING.xs,
    maxWidth: '90%',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
}));
