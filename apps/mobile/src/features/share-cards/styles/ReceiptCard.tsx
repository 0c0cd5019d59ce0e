import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Row, Stack } from '../../../components';
import { arrangeFigures, type CardContent } from '../card-content';
import { DARK_INK, MATERIAL_COLORS } from '../card-palette';
import {
  Barcode,
  CardCaption,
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

const PAPER = { width: 276, height: 412 };
const CONTENT_WIDTH = 240;
const TOOTH_COUNT = 23;
const TOOTH_WIDTH = PAPER.width / TOOTH_COUNT;
const TOP_EDGE = `l${TOOTH_WIDTH / 2} -6l${TOOTH_WIDTH / 2} 6`.repeat(TOOTH_COUNT);
const BOTTOM_EDGE = `l${-TOOTH_WIDTH / 2} 6l${-TOOTH_WIDTH / 2} -6`.repeat(TOOTH_COUNT);
const PAPER_OUTLINE = `M0 6${TOP_EDGE}V${PAPER.height - 6}${BOTTOM_EDGE}z`;

export function ReceiptCard({ content }: { content: CardContent }): ReactElement {
  return (
    <View style={styles.card}>
      <Surface ink={DARK_INK} style={styles.paper}>
        <View style={StyleSheet.absoluteFill}>
          <Svg {...PAPER}>
            <Path d={PAPER_OUTLINE} fill={MATERIAL_COLORS.paper} />
          </Svg>
        </View>
        <Stack align="center">
          <Wordmark size={22} />
          <CardCaption>{content.date}</CardCaption>
        </Stack>
        <DashedRule />
        <Row gap="md">
          <MosaicArt content={content} style={styles.art} />
          <Stack gap="xs" fill>
            <TitleText title={content.title} size={14} width={CONTENT_WIDTH - 72} font="semiBold" />
            <CardText size={10} font="mono" tone="soft">
              {content.subtitle}
            </CardText>
          </Stack>
        </Row>
        <DashedRule />
        <Stack gap="xs">
          {arrangeFigures(content).supporting.map((figure) => (
            <FigureLine
              key={figure.label}
              figure={figure}
              font="mono"
              size={15}
              labelSize={13}
              width={150}
            />
          ))}
        </Stack>
        <DashedRule />
        <HeadlineFigure content={content} size={42} width={CONTENT_WIDTH} align="center" />
        <EvidenceLabels content={content} justify="center" isPlain />
        <Stack gap="xs" align="center">
          <Barcode seed={content.title} width={190} height={30} />
          <Disclaimer />
        </Stack>
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  paper: {
    ...PAPER,
    justifyContent: 'space-between',
    paddingHorizontal: 18,
    paddingVertical: 22,
    transform: [{ rotate: '-2.5deg' }],
  },
  art: { width: 60, height: 60, borderRadius: 6 },
});
