import { MISSING_VALUE, PRICE_TYPE_LABELS, UNCONFIRMED_PRICE_LABEL } from '@worthrobe/valuation';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, Icon, IconButton, Row, SplitRow, Text, Touchable } from '../../components';
import { MIN_TOUCH_SIZE, SPACING, useBreakpoints } from '../../theme';
import { UnconfirmedBadge } from '../estimates/EvidenceBadges';
import {
  describeConversion,
  describeSource,
  formatSourcePrice,
  type SourceEntry,
} from './source-sections';

interface SourceRowProps {
  entry: SourceEntry;
  today: string;
  onOpen: () => void;
  onShowActions: () => void;
  /** Set for a source that the owner can give a price. */
  onAddPrice?: () => void;
}

export function SourceRow({
  entry: { source, isInEstimate, note },
  today,
  onOpen,
  onShowActions,
  onAddPrice,
}: SourceRowProps): ReactElement {
  const { isLargeText } = useBreakpoints();
  const price = formatSourcePrice(source);
  const details = describeSource(source, today);
  const conversion = describeConversion(source);
  const typeLabel = price === null ? null : PRICE_TYPE_LABELS[source.priceType];
  const isUnconfirmed = price !== null && !source.priceConfirmed;
  const similarReason =
    source.status === 'active' && source.match === 'similar' ? source.matchReason : null;
  const accessibilityLabel = [
    source.title,
    price,
    typeLabel,
    isUnconfirmed ? UNCONFIRMED_PRICE_LABEL : null,
    details,
    conversion,
    similarReason,
    note,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View>
      <View>
        <Touchable role="link" aria-label={accessibilityLabel} onPress={onOpen} style={styles.row}>
          <SplitRow
            start={
              <Text variant="bodyStrong" numberOfLines={isLargeText ? 4 : 2}>
                {source.title}
              </Text>
            }
          >
            <Text variant="figure" color={isInEstimate ? 'text' : 'textSecondary'}>
              {price ?? MISSING_VALUE}
            </Text>
          </SplitRow>
          <Text variant="small" color="textSecondary">
            {details}
          </Text>
          {conversion ? (
            <Text variant="small" color="textSecondary">
              {conversion}
            </Text>
          ) : null}
          <Row gap="xs" wrap style={styles.labels}>
            {typeLabel ? (
              <Badge label={typeLabel} tone={source.priceType === 'sold' ? 'accent' : 'neutral'} />
            ) : null}
            {isUnconfirmed ? <UnconfirmedBadge /> : null}
            {conversion ? <Badge label="Converted" /> : null}
            {source.isOtherSize ? <Badge label="Other size" /> : null}
            {similarReason ? <Badge label={similarReason} /> : null}
            <Row gap="xs" style={styles.note}>
              {isInEstimate ? <Icon icon={Check} size={13} color="accentText" /> : null}
              <Text
                variant="small"
                color={source.status === 'rejected' ? 'danger' : 'textSecondary'}
                style={styles.noteText}
              >
                {note}
              </Text>
            </Row>
          </Row>
        </Touchable>
        <IconButton
          icon={Ellipsis}
          label={`Actions for ${source.title}`}
          variant="plain"
          onPress={onShowActions}
          style={styles.actions}
        />
      </View>
      {onAddPrice ? (
        <Button
          label="Add price"
          variant="secondary"
          size="small"
          onPress={onAddPrice}
          style={styles.addPrice}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  labels: { marginTop: 6, marginRight: MIN_TOUCH_SIZE - SPACING.md },
  note: { flexShrink: 1, minHeight: 20, paddingLeft: 2 },
  noteText: { flexShrink: 1 },
  actions: { position: 'absolute', right: SPACING.xs, bottom: 0 },
  addPrice: { alignSelf: 'flex-start', marginLeft: SPACING.lg, marginBottom: SPACING.md },
});
