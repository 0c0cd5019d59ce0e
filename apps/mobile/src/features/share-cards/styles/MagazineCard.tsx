import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../../../components';
import type { CardContent } from '../card-content';
import { DARK_INK, MATERIAL_COLORS } from '../card-palette';
import {
  Barcode,
  CardCaption,
  CardText,
  Disclaimer,
  EvidenceLabels,
  HeadlineFigure,
  MosaicArt,
  Rule,
  SupportingFigures,
  Surface,
  TitleText,
} from '../parts';

const CONTENT_WIDTH = 324;

export function MagazineCard({ content }: { content: CardContent }): ReactElement {
  return (
    <View style={styles.card}>
      <Stack>
        <CardText size={55} font="display" lineCount={0} align="center" style={styles.masthead}>
          Worthrobe
        </CardText>
        <Rule isStrong />
        <Row justify="space-between" style={styles.dateline}>
          <CardCaption>{`The ${content.kind} issue`}</CardCaption>
          <CardCaption>{content.date}</CardCaption>
        </Row>
      </Stack>
      <View style={styles.cover}>
        <MosaicArt content={content} style={styles.art} />
        <Surface ink={DARK_INK} style={styles.coverLine}>
          <HeadlineFigure content={content} size={38} width={230} />
        </Surface>
      </View>
      <Stack>
        <TitleText title={content.title} size={24} width={CONTENT_WIDTH} />
        <CardText size={12} tone="soft">
          {content.subtitle}
        </CardText>
      </Stack>
      <Row gap="sm" align="flex-end">
        <Stack gap="xs" fill>
          <SupportingFigures content={content} size={18} width={250} />
          <EvidenceLabels content={content} isPlain />
          <Disclaimer />
        </Stack>
        <Surface ink={DARK_INK} style={styles.barcode}>
          <Barcode seed={content.title} width={52} height={32} />
        </Surface>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 7, paddingHorizontal: 18, paddingTop: 6, paddingBottom: 14 },
  masthead: { textTransform: 'uppercase' },
  dateline: { paddingTop: 4 },
  cover: { flex: 1, marginHorizontal: -18, marginBottom: 6 },
  art: { flex: 1, marginLeft: 92 },
  coverLine: {
    position: 'absolute',
    left: 14,
    bottom: 4,
    paddingHorizontal: 11,
    paddingTop: 7,
    paddingBottom: 3,
    backgroundColor: MATERIAL_COLORS.highlight,
    transform: [{ rotate: '-5deg' }],
  },
  barcode: { padding: 5, backgroundColor: MATERIAL_COLORS.paper },
});
