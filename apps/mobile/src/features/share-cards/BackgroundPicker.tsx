import { cardBackgroundSchema, type CardBackground } from '@worthrobe/contract';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChipRow, Icon, Row, Touchable } from '../../components';
import { createStyles, MIN_TOUCH_SIZE, RADII } from '../../theme';
import { BACKGROUND_COLORS } from './card-palette';

const BACKGROUND_LABELS: Record<CardBackground, string> = {
  violet: 'Violet',
  black: 'Black',
  ivory: 'Ivory',
  green: 'Green',
  burgundy: 'Burgundy',
  navy: 'Navy',
  photo: 'Your own photo',
};

interface BackgroundPickerProps {
  value: CardBackground;
  isPhotoLocked: boolean;
  onSelect: (background: CardBackground) => void;
}

export function BackgroundPicker({
  value,
  isPhotoLocked,
  onSelect,
}: BackgroundPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <ChipRow>
      <Row role="radiogroup" aria-label="Background" gap="xs">
        {cardBackgroundSchema.options.map((background) => {
          const isLocked = background === 'photo' && isPhotoLocked;
          return (
            <Touchable
              key={background}
              role="radio"
              aria-label={BACKGROUND_LABELS[background] + (isLocked ? ', for members' : '')}
              aria-checked={background === value}
              onPress={() => onSelect(background)}
              style={[styles.ring, background === value ? styles.selectedRing : null]}
            >
              {background === 'photo' ? (
                <View style={styles.swatch}>
                  <Icon icon={ImagePlus} size={18} color="text" />
                </View>
              ) : (
                <View
                  style={[styles.swatch, { backgroundColor: BACKGROUND_COLORS[background].glow }]}
                />
              )}
              {isLocked ? (
                <View style={styles.lock}>
                  <Icon icon={Lock} size={10} color="textSecondary" />
                </View>
              ) : null}
            </Touchable>
          );
        })}
      </Row>
    </ChipRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: RADII.pill,
  },
  selectedRing: { borderColor: colors.accentText },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADII.pill,
  },
  lock: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
}));
