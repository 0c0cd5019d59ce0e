import type { Closet, Piece, PieceChanges, SaleInput } from '@worthrobe/contract';
import { CATEGORY_LABELS, CONDITION_LABELS, formatDate, formatMoney } from '@worthrobe/valuation';
import { ApiError, describeError } from '../../api';
import type { Change, OutboxEntry } from '../../sync';

/** The rejected changes of one piece, closet, profile or photo, in the user's words. */
export interface RejectedChange {
  targetId: string;
  title: string;
  reason: string;
  /** What the user entered, one line for each field. */
  contentLines: string[];
  /** The params that reopen the content in the piece form; null for other changes. */
  formParams: { pieceId?: string; prefill: PieceChanges; rejectedPieceId: string } | null;
}

const ACTION_LABELS: Record<Change['type'], string> = {
  createPiece: 'Adding',
  updatePiece: 'Editing',
  deletePiece: 'Deleting',
  saveSale: 'Selling',
  deleteSale: 'Undoing the sale of',
  updateCloset: 'Changing',
  updateUser: 'Changing your settings',
  uploadPhoto: 'Uploading a photo of',
};

const TEXT_FIELD_LABELS = {
  name: 'Name',
  brand: 'Brand',
  model: 'Model',
  colorway: 'Colorway',
  styleCode: 'Style code',
  barcode: 'Barcode',
  serialNumber: 'Serial number',
  size: 'Size',
  sourceUrl: 'Link',
  notes: 'Notes',
} as const;

function listLines(values: [label: string, value: string | null | undefined][]): string[] {
  return values.flatMap(([label, value]) => (value ? `${label}: ${value}` : []));
}

function describePieceFields(fields: PieceChanges, pieceCurrency: string | undefined): string[] {
  const { category, condition, purchasePriceCents: cents, purchaseDate } = fields;
  const textFields = Object.keys(TEXT_FIELD_LABELS) as (keyof typeof TEXT_FIELD_LABELS)[];
  return [
    ...textFields.flatMap((field) => listLines([[TEXT_FIELD_LABELS[field], fields[field]]])),
    ...listLines([
      ['Category', category && CATEGORY_LABELS[category]],
      ['Condition', condition && CONDITION_LABELS[condition]],
      [
        'Paid',
        typeof cents === 'number' ? formatMoney(cents, fields.currency ?? pieceCurrency) : null,
      ],
      ['Bought', purchaseDate && formatDate(purchaseDate)],
    ]),
  ];
}

function describeSale({ salePriceCents, feesCents, currency, saleDate }: SaleInput): string[] {
  return listLines([
    ['Sale price', formatMoney(salePriceCents, currency)],
    ['Fees', formatMoney(feesCents, currency)],
    ['Sold', formatDate(saleDate)],
  ]);
}

function describeOtherContent(change: Change): string[] {
  if (change.type === 'saveSale') return describeSale(change.body);
  if (change.type === 'updateUser') return listLines([['Display name', change.body.displayName]]);
  if (change.type !== 'updateCloset') return [];
  const { name, visibility, showPnlPublic } = change.body;
  const pnlText = showPnlPublic ? 'shown' : 'hidden';
  return listLines([
    ['Name', name],
    ['Visibility', visibility],
    ['Public P&L', showPnlPublic === undefined ? null : pnlText],
  ]);
}

function mergePieceFields(changes: readonly Change[]): PieceChanges | null {
  return changes.reduce<PieceChanges | null>((fields, change) => {
    if (change.type === 'updatePiece') return { ...fields, ...change.body };
    if (change.type !== 'createPiece') return fields;
    const { id: _id, ...newFields } = change.body;
    return newFields;
  }, null);
}

/** The form cannot save to a deleted or read-only closet, so it falls back to its default. */
function omitUnusableCloset(
  { closetId, ...fields }: PieceChanges,
  closets: readonly Closet[],
  rejection: OutboxEntry['rejection'],
): PieceChanges {
  const isUsable =
    rejection?.code !== 'closet_read_only' && closets.some((closet) => closet.id === closetId);
  return isUsable ? { ...fields, closetId } : fields;
}

export function groupRejectedChanges(
  entries: readonly OutboxEntry[],
  { pieces, closets }: { pieces: readonly Piece[]; closets: readonly Closet[] },
): RejectedChange[] {
  const firstEntries = entries.filter(
    (entry) => entries.find(({ change }) => change.targetId === entry.change.targetId) === entry,
  );
  return firstEntries.map(({ change: { type, targetId }, pieceSummary, rejection }) => {
    const changes = entries.flatMap(({ change }) => (change.targetId === targetId ? change : []));
    const piece = pieces.find(
      ({ id, photoKeys }) => id === targetId || photoKeys.includes(targetId),
    );
    const fields = mergePieceFields(changes);
    const targetName =
      piece?.name ??
      closets.find(({ id }) => id === targetId)?.name ??
      pieceSummary?.name ??
      fields?.name;
    const targetText = targetName === undefined ? 'a piece' : `“${targetName}”`;

    return {
      targetId,
      title: type === 'updateUser' ? ACTION_LABELS[type] : `${ACTION_LABELS[type]} ${targetText}`,
      reason: describeError(rejection && new ApiError(rejection.code, type, rejection.fields)),
      contentLines: [
        ...describePieceFields(fields ?? {}, pieceSummary?.currency),
        ...changes.flatMap(describeOtherContent),
      ],
      formParams: fields && {
        pieceId: piece?.id,
        prefill: {
          ...(piece ? null : pieceSummary),
          ...omitUnusableCloset(fields, closets, rejection),
        },
        rejectedPieceId: targetId,
      },
    };
  });
}
