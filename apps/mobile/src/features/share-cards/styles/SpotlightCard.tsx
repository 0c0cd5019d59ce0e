import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../../../components';
import type { CardContent } from '../card-content';
import {
  CardText,
  Disclaimer,
  EvidenceLabels,
  FloatingArt,
  HeadlineFigure,
  SupportingFigures,
  TitleText,
  Wordmark,
} from '../parts';

const CONTENT_WIDTH = 316;

export function SpotlightCard({ content }: { content: CardContent }): ReactElement {
  return (
    <View style={styles.card}>
      <Row gap="md" align="flex-start" justify="space-between">
        <View style={styles.wordmark}>
          <Wordmark size={16} />
        </View>
        <EvidenceLabels content={content} justify="flex-end" />
      </Row>
      <FloatingArt content={content} />
      <Stack>
        <TitleText title={content.title} size={19} width={CONTENT_WIDTH} />
        <CardText size={12} tone="soft">
          {content.subtitle}
        </CardText>
      </Stack>
      <HeadlineFigure content={content} size={54} width={CONTENT_WIDTH} />
      <SupportingFigures content={content} size={21} width={CONTENT_WIDTH} />
      <Disclaimer />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 7, paddingHorizontal: 22, paddingVertical: 18 },
  wordmark: { paddingTop: 2 },
});
