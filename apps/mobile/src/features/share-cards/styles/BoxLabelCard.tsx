import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../../../components';
import { arrangeFigures, type CardContent } from '../card-content';
import { DARK_INK, LIGHT_INK, MATERIAL_COLORS } from '../card-palette';
import {
  Barcode,
  CardCaption,
  CardText,
  Disclaimer,
  EvidenceLabels,
  HeadlineFigure,
  LabeledFigure,
  MosaicArt,
  Rule,
  Surface,
  TitleText,
  useInk,
  Wordmark,
} from '../parts';

const CONTENT_WIDTH = 290;

export function BoxLabelCard({ content }: { content: CardContent }): ReactElement {
  const ink = useInk();
  return (
    <View style={styles.card}>
      <Row
        justify="space-between"
        style={[styles.lid, { backgroundColor: ink.wash, borderBottomColor: ink.line }]}
      >
        <Wordmark size={26} />
        <View style={[styles.fingerHole, { borderColor: ink.line }]} />
      </Row>
      <Surface ink={DARK_INK} style={styles.label}>
        <Surface ink={LIGHT_INK} style={styles.titleBar}>
          <TitleText
            title={content.title}
            size={18}
            width={CONTENT_WIDTH * 0.8}
            style={styles.title}
          />
          <CardText size={10} font="mono" tone="soft">
            {content.subtitle}
          </CardText>
        </Surface>
        <Row align="stretch" fill>
          <MosaicArt content={content} style={styles.art} />
          <Stack justify="space-evenly" fill style={styles.facts}>
            {content.facts.map(({ label, value }) => (
              <View key={label}>
                <CardCaption>{label}</CardCaption>
                <CardText size={13} font="semiBold">
                  {value}
                </CardText>
              </View>
            ))}
          </Stack>
        </Row>
        <Rule thickness={2} isStrong />
        <Row align="stretch">
          <Stack justify="center" fill style={styles.cell}>
            <HeadlineFigure content={content} size={44} width={156} />
          </Stack>
          <Stack gap="xs" style={[styles.cell, styles.supportingCell]}>
            {arrangeFigures(content).supporting.map((figure) => (
              <LabeledFigure key={figure.label} figure={figure} size={17} width={112} />
            ))}
          </Stack>
        </Row>
        <Rule thickness={2} isStrong />
        <Row gap="sm" style={styles.cell}>
          <Stack gap="xs" fill>
            <EvidenceLabels content={content} isPlain />
            <Disclaimer />
          </Stack>
          <Barcode seed={content.title} width={108} height={34} />
        </Row>
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  lid: { height: 62, paddingHorizontal: 22, borderBottomWidth: 2 },
  fingerHole: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 2,
    backgroundColor: MATERIAL_COLORS.black,
  },
  label: {
    flex: 1,
    margin: 18,
    overflow: 'hidden',
    borderWidth: 5,
    borderRadius: 10,
    borderColor: MATERIAL_COLORS.paper,
    backgroundColor: MATERIAL_COLORS.paper,
  },
  titleBar: {
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 9,
    backgroundColor: MATERIAL_COLORS.cardStock,
  },
  title: { textTransform: 'uppercase' },
  art: { width: 178 },
  facts: { paddingHorizontal: 11 },
  cell: { paddingHorizontal: 11, paddingVertical: 7 },
  supportingCell: { width: 136, borderLeftWidth: 2, borderLeftColor: DARK_INK.text },
});
