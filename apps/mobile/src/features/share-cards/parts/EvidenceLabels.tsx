import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle } from 'react-native';
import { Row } from '../../../components';
import { CONFIDENCE_ICONS } from '../../estimates/EvidenceBadges';
import type { CardContent } from '../card-content';
import { CardText } from './CardText';
import { useInk } from './Surface';

interface EvidenceLabelsProps {
  content: CardContent;
  justify?: FlexStyle['justifyContent'];
  /** Printed text in place of pills. */
  isPlain?: boolean;
}

export function EvidenceLabels({
  content,
  justify,
  isPlain = false,
}: EvidenceLabelsProps): ReactElement {
  const ink = useInk();
  const ConfidenceIcon = CONFIDENCE_ICONS[content.confidence];
  const pillStyle = isPlain
    ? null
    : [styles.pill, { borderColor: ink.line, backgroundColor: ink.wash }];
  return (
    <View
      style={[
        styles.labels,
        isPlain ? styles.plainLabels : styles.pills,
        { justifyContent: justify },
      ]}
    >
      {content.evidenceLabels.map((label, index) => (
        <Row key={label} gap="xs" style={pillStyle}>
          {index === 0 ? <ConfidenceIcon size={10} color={ink.text} /> : null}
          <CardText size={11}>{label}</CardText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap' },
  pills: { flexShrink: 1, gap: 4 },
  plainLabels: { columnGap: 10, rowGap: 1 },
  pill: { paddingHorizontal: 8, paddingVertical: 3, borderWidth: 1, borderRadius: 12 },
});
