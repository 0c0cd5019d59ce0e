import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../../../components';
import type { CardContent } from '../card-content';
import { CARD_SHADOW, DARK_INK, MATERIAL_COLORS } from '../card-palette';
import {
  CardCaption,
  CardText,
  Disclaimer,
  EvidenceLabels,
  LabeledFigure,
  MosaicArt,
  Rule,
  Surface,
  TitleText,
} from '../parts';

const CONTENT_WIDTH = 272;

export function GalleryCard({ content }: { content: CardContent }): ReactElement {
  return (
    <View style={styles.card}>
      <View style={styles.frame}>
        <MosaicArt content={content} style={styles.art} />
      </View>
      <Surface ink={DARK_INK} style={styles.label}>
        <Stack>
          <TitleText title={content.title} size={15} width={CONTENT_WIDTH} font="semiBold" />
          <CardText size={11} font="regular" tone="soft">
            {content.subtitle}
          </CardText>
        </Stack>
        <Rule />
        <Row justify="space-between" align="flex-start">
          {[content.paid, content.estimate, content.difference].map((figure) => (
            <LabeledFigure key={figure.label} figure={figure} size={19} width={CONTENT_WIDTH / 3} />
          ))}
        </Row>
        <Stack gap="xs">
          <EvidenceLabels content={content} isPlain />
          <Disclaimer />
        </Stack>
      </Surface>
      <CardCaption tone="text" style={styles.credit}>
        Worthrobe · Private collection
      </CardCaption>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', gap: 14, paddingTop: 24, paddingBottom: 14 },
  frame: {
    flex: 1,
    aspectRatio: 1,
    padding: 18,
    borderWidth: 7,
    borderColor: MATERIAL_COLORS.frame,
    outlineWidth: 1,
    outlineColor: MATERIAL_COLORS.frameEdge,
    backgroundColor: MATERIAL_COLORS.paper,
    boxShadow: CARD_SHADOW,
  },
  art: { flex: 1 },
  label: {
    width: CONTENT_WIDTH + 28,
    gap: 7,
    paddingHorizontal: 14,
    paddingVertical: 11,
    backgroundColor: MATERIAL_COLORS.paper,
  },
  credit: { letterSpacing: 1.6 },
});
