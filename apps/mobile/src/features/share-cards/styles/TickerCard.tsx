import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Row, Stack } from '../../../components';
import type { CardContent, CardFigure } from '../card-content';
import {
  CardCaption,
  CardText,
  Disclaimer,
  EvidenceLabels,
  FigureText,
  MosaicArt,
  Rule,
  TitleText,
  useInk,
  Wordmark,
} from '../parts';

const CONTENT_WIDTH = 316;
const MAX_SYMBOL_LENGTH = 4;
const GRID_LINE_COUNT = 5;
const TREND_ARROWS = { gain: 'M12 3l11 18H1z', loss: 'M12 21L1 3h22z' };

/** The title's initials, as a stock symbol: "Air Jordan 1 Chicago" is AJ1C. */
function createSymbol(title: string): string {
  const words = title.toUpperCase().match(/[A-Z\d]+/g) ?? ['WRTH'];
  const letters = words.length > 2 ? words.map((word) => word.charAt(0)) : words.slice(-1);
  return letters.join('').slice(0, MAX_SYMBOL_LENGTH);
}

/** Both bars start at zero and share one scale. */
function Bar({
  figure,
  maxCents,
  color,
}: {
  figure: CardFigure;
  maxCents: number;
  color: string;
}): ReactElement {
  const share = (figure.cents ?? 0) / maxCents;
  return (
    <View style={styles.barColumn}>
      <FigureText figure={figure} size={19} width={136} align="center" />
      <View style={[styles.bar, { flex: share, backgroundColor: color }]} />
    </View>
  );
}

export function TickerCard({ content }: { content: CardContent }): ReactElement {
  const ink = useInk();
  const { paid, estimate, difference } = content;
  const maxCents = Math.max(paid.cents ?? 0, estimate.cents ?? 0, 1);
  const trendColor = ink[difference.trend ?? 'soft'];

  return (
    <View style={styles.card}>
      <Row justify="space-between" style={[styles.tape, { backgroundColor: ink.wash }]}>
        <Wordmark />
        <CardCaption>{content.date}</CardCaption>
      </Row>
      <View style={styles.body}>
        <Row gap="md" align="flex-start">
          <Stack fill>
            <CardText size={30} font="mono">
              {createSymbol(content.title)}
            </CardText>
            <TitleText title={content.title} size={14} width={230} font="medium" />
            <CardText size={11} tone="soft">
              {content.subtitle}
            </CardText>
          </Stack>
          <MosaicArt content={content} style={styles.art} />
        </Row>
        <Stack>
          <CardCaption>{difference.label}</CardCaption>
          <Row gap="sm">
            <FigureText figure={difference} size={46} width={CONTENT_WIDTH - 32} />
            {difference.trend ? (
              <Svg width={22} height={22} viewBox="0 0 24 24">
                <Path d={TREND_ARROWS[difference.trend]} fill={trendColor} />
              </Svg>
            ) : null}
          </Row>
        </Stack>
        <Stack gap="xs" fill>
          <View style={styles.chart}>
            <View style={styles.grid}>
              {Array.from({ length: GRID_LINE_COUNT }, (_, index) => (
                <Rule key={index} />
              ))}
            </View>
            <Bar figure={paid} maxCents={maxCents} color={ink.line} />
            <Bar figure={estimate} maxCents={maxCents} color={trendColor} />
          </View>
          <Row>
            {[paid, estimate].map(({ label }) => (
              <CardCaption key={label} align="center" style={styles.axisLabel}>
                {label}
              </CardCaption>
            ))}
          </Row>
        </Stack>
        <EvidenceLabels content={content} />
        <Disclaimer />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  tape: { paddingHorizontal: 22, paddingVertical: 11 },
  body: { flex: 1, gap: 9, paddingHorizontal: 22, paddingTop: 14, paddingBottom: 16 },
  art: { width: 74, height: 74, borderRadius: 12 },

  chart: { flex: 1, flexDirection: 'row' },
  grid: { position: 'absolute', inset: 0, top: 26, justifyContent: 'space-between', opacity: 0.4 },
  barColumn: { flex: 1, gap: 4, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: 104, borderTopLeftRadius: 6, borderTopRightRadius: 6 },
  axisLabel: { flex: 1 },
});
