import type { Piece } from '@worthrobe/contract';
import { CATEGORY_LABELS, formatMoney } from '@worthrobe/valuation';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Card, DividedCard, FactRow, Icon, ListRow, Section, Text } from '../../../components';
import { useClosets } from '../../../sync';
import { useOpenLink } from '../../evidence/use-open-link';
import { describeUsdBasis } from '../piece-text';

export function PieceFacts({ piece }: { piece: Piece }): ReactElement {
  const closets = useClosets();
  const openLink = useOpenLink();
  const { sourceUrl, purchasePriceCents, currency } = piece;
  const closetName = closets.find((closet) => closet.id === piece.closetId)?.name;
  const facts = {
    Category: CATEGORY_LABELS[piece.category],
    Model: piece.model,
    Colorway: piece.colorway,
    Barcode: piece.barcode,
    'Serial number': piece.serialNumber,
    Closet: closets.length > 1 ? closetName : null,
  };

  return (
    <>
      <Section title="Details" variant="caption">
        <DividedCard>
          {Object.entries(facts).map(([label, value]) =>
            value ? <FactRow key={label} label={label} value={value} /> : null,
          )}
          {purchasePriceCents && currency !== 'USD' && piece.list !== 'wishlist' ? (
            <FactRow
              label="Original price"
              note={describeUsdBasis(piece.paidUsd)}
              value={formatMoney(purchasePriceCents, currency)}
            />
          ) : null}
          {sourceUrl ? (
            <ListRow
              role="link"
              title="Product page"
              trailing={<Icon icon={ExternalLink} size={16} color="textSecondary" />}
              onPress={() => openLink(sourceUrl)}
            />
          ) : null}
        </DividedCard>
      </Section>
      {piece.notes === '' ? null : (
        <Section title="Notes" variant="caption">
          <Card>
            <Text selectable>{piece.notes}</Text>
          </Card>
        </Section>
      )}
    </>
  );
}
