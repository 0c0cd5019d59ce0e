import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gradient, Row, Stack } from '../../../components';
import { arrangeFigures, type CardContent } from '../card-content';
import { CARD_SHADOW, DARK_INK, FOIL_COLORS, LIGHT_INK, MATERIAL_COLORS } from '../card-palette';
import {
  CardCaption,
  CardText,
  Disclaimer,
  EvidenceLabels,
  FigureLine,
  HeadlineFigure,
  MosaicArt,
  Rule,
  Surface,
  TitleText,
  Wordmark,
} from '../parts';

const CONTENT_WIDTH = 256;
const FOIL_STOPS = FOIL_COLORS.map((color) => ({ color }));

export function TradingCard({ content }: { content: CardContent }): ReactElement {
  return (
    <View style={styles.card}>
      <View style={styles.foil}>
        <Gradient stops={FOIL_STOPS} isDiagonal />
        <Surface ink={LIGHT_INK} style={styles.stock}>
          <Stack>
            <TitleText title={content.title} size={17} width={CONTENT_WIDTH} />
            <CardText size={11} tone="soft">
              {content.subtitle}
            </CardText>
          </Stack>
          <View style={styles.window}>
            <MosaicArt content={content} style={styles.art} />
            <Surface ink={DARK_INK} style={styles.kind}>
              <CardCaption tone="text">{content.kind}</CardCaption>
            </Surface>
            <View style={styles.power}>
              <HeadlineFigure content={content} size={30} width={190} align="right" />
            </View>
          </View>
          <Stack gap="xs">
            {arrangeFigures(content).supporting.map((figure) => (
              <Stack key={figure.label} gap="xs">
                <FigureLine figure={figure} size={17} labelSize={13} width={170} />
                <Rule />
              </Stack>
            ))}
          </Stack>
          <EvidenceLabels content={content} isPlain />
          <Row justify="space-between">
            <Disclaimer />
            <Wordmark size={12} />
          </Row>
        </Surface>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', paddingVertical: 16 },
  foil: {
    flex: 1,
    width: 298,
    padding: 9,
    overflow: 'hidden',
    borderRadius: 18,
    boxShadow: CARD_SHADOW,
  },
  stock: {
    flex: 1,
    gap: 8,
    padding: 12,
    borderRadius: 11,
    backgroundColor: MATERIAL_COLORS.cardStock,
  },
  window: { flex: 1 },
  art: { flex: 1, borderRadius: 8 },
  kind: {
    position: 'absolute',
    top: 8,
    left: 8,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: 4,
    backgroundColor: FOIL_COLORS[0],
  },
  power: {
    position: 'absolute',
    right: 0,
    bottom: -1,
    paddingLeft: 12,
    paddingTop: 6,
    borderTopLeftRadius: 12,
    backgroundColor: MATERIAL_COLORS.cardStock,
  },
});
