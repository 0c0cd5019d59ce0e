import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Stack } from '../../../components';
import { arrangeFigures, type CardContent } from '../card-content';
import { DARK_INK, MATERIAL_COLORS } from '../card-palette';
import {
  CardText,
  DashedRule,
  Disclaimer,
  EvidenceLabels,
  FigureLine,
  HeadlineFigure,
  MosaicArt,
  Surface,
  TitleText,
  Wordmark,
} from '../parts';

const TAG = { width: 208, height: 330 };
const CORD_LENGTH = 130;
const CONTENT_WIDTH = 176;
const TAG_OUTLINE =
  'M44 130h120l44 44v276q0 10-10 10H10q-10 0-10-10V174zM104 147a7 7 0 1 0 0 14a7 7 0 1 0 0-14z';
const CORD = 'M104 154C84 100 122 60 84 0M104 154C126 104 92 52 112 0';

export function SwingTagCard({ content }: { content: CardContent }): ReactElement {
  return (
    <View style={styles.card}>
      <MosaicArt content={content} style={styles.art} />
      <View style={styles.wordmark}>
        <Wordmark />
      </View>
      <Surface ink={DARK_INK} style={styles.tag}>
        <View style={styles.outline}>
          <Svg width={TAG.width} height={TAG.height + CORD_LENGTH}>
            <Path
              d={TAG_OUTLINE}
              fill={MATERIAL_COLORS.tag}
              fillRule="evenodd"
              stroke={MATERIAL_COLORS.cord}
            />
            <Circle
              cx={104}
              cy={154}
              r={9}
              fill="none"
              stroke={MATERIAL_COLORS.brass}
              strokeWidth={4}
            />
            <Path
              d={CORD}
              fill="none"
              stroke={MATERIAL_COLORS.cord}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          </Svg>
        </View>
        <Stack gap="xs">
          <TitleText title={content.title} size={18} width={CONTENT_WIDTH} align="center" />
          <CardText size={11} tone="soft" align="center">
            {content.subtitle}
          </CardText>
        </Stack>
        <Stack gap="xs">
          {arrangeFigures(content).supporting.map((figure) => (
            <FigureLine key={figure.label} figure={figure} size={17} width={110} />
          ))}
        </Stack>
        <DashedRule />
        <HeadlineFigure content={content} size={38} width={CONTENT_WIDTH} align="center" />
        <Stack gap="xs">
          <EvidenceLabels content={content} justify="center" isPlain />
          <Disclaimer align="center" />
        </Stack>
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  art: {
    position: 'absolute',
    top: 24,
    left: 14,
    width: 164,
    height: 164,
    borderRadius: 14,
    transform: [{ rotate: '-7deg' }],
  },
  wordmark: { position: 'absolute', left: 20, bottom: 20 },
  tag: {
    ...TAG,
    position: 'absolute',
    top: 98,
    left: 130,
    justifyContent: 'space-between',
    paddingHorizontal: 16,
    paddingTop: 50,
    paddingBottom: 16,
    transform: [{ rotate: '5deg' }],
  },
  outline: { position: 'absolute', top: -CORD_LENGTH, left: 0 },
});
