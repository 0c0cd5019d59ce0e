import type { CardBackground } from '@worthrobe/contract';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useDevice } from '../../../device';
import { BACKGROUND_COLORS, MATERIAL_COLORS, PHOTO_SCRIM_OPACITY } from '../card-palette';
import { CARD_SIZE } from '../card-size';
import { useImageLoading } from '../image-loading';

interface CardBackdropProps {
  background: CardBackground;
  photoUri: string | undefined;
}

export function CardBackdrop({ background, photoUri }: CardBackdropProps): ReactElement {
  const { ImageView } = useDevice();
  const gradientId = useId();
  const { glow, base } = BACKGROUND_COLORS[background];
  const uri = background === 'photo' ? photoUri : undefined;
  const finishLoading = useImageLoading(uri);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg {...CARD_SIZE}>
        <Defs>
          <RadialGradient id={gradientId} cx={280} cy={10} r={440} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={glow} />
            <Stop offset={1} stopColor={base} />
          </RadialGradient>
        </Defs>
        <Rect {...CARD_SIZE} fill={`url(#${gradientId})`} />
      </Svg>
      {uri === undefined ? null : (
        <>
          <ImageView
            source={{ uri }}
            style={StyleSheet.absoluteFill}
            onLoad={finishLoading}
            onError={finishLoading}
          />
          <View style={[StyleSheet.absoluteFill, styles.scrim]} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: MATERIAL_COLORS.black, opacity: PHOTO_SCRIM_OPACITY },
});
