import type { ReactElement } from 'react';
import { StyleSheet, type FlexStyle } from 'react-native';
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
    <Row wrap justify={justify} style={isPlain ? styles.plainLabels : styles.pills}>
      {content.evidenceLabels.map((label, index) => (
        <Row key={label} gap="xs" style={pillStyle}>
          {index === 0 ? <ConfidenceIcon size={10} color={ink.text} /> : null}
          <CardText size={11}>{label}</CardText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pills: { flexShrink: 1, columnGap: 4, rowGap: 4 },
  plainLabels: { columnGap: 10, rowGap: 1 },
  pill: { paddingHorizontal: 8, paddingVertical: 3, borderWidth: 1, borderRadius: 12 },
});
