import type {
  ClosetChanges,
  NewPiece,
  Piece,
  PieceChanges,
  SaleInput,
  UserChanges,
} from '@worthrobe/contract';
import type { Outbox } from './outbox';
import { changeSchema, type Change, type OutboxEntry } from './outbox-entry';
import type { PhotoUploader } from './photo-uploader';

/** Each write resolves once it is stored on the phone, with or without a connection. */
export interface Writes {
  /** Resolves with the piece's id. */
  createPiece: (newPiece: NewPiece) => Promise<string>;
  /** Pass only the changed fields, so that another phone's edits to other fields survive. */
  updatePiece: (pieceId: string, changes: PieceChanges) => Promise<void>;
  deletePiece: (pieceId: string) => Promise<void>;
  saveSale: (pieceId: string, sale: SaleInput) => Promise<void>;
  deleteSale: (pieceId: string) => Promise<void>;
  updateCloset: (closetId: string, changes: ClosetChanges) => Promise<void>;
  updateUser: (changes: UserChanges) => Promise<void>;
  /** Queues a file in app storage, which is deleted once uploaded. Resolves with its photo key. */
  addPhoto: (file: { path: string }) => Promise<string>;
  /** Cancels an unfinished upload and deletes its file. Does nothing for an uploaded photo. */
  discardPhoto: (photoKey: string) => Promise<void>;
  /** Sends the rejected changes of a piece, closet, user or photo again. */
  retryChanges: (targetId: string) => Promise<void>;
  discardRejectedChanges: (targetId: string) => Promise<void>;
  /** Call it once the piece form has saved them anew. A rejected sale or deletion is kept. */
  discardRejectedFields: (pieceId: string) => Promise<void>;
}

interface WritesOptions {
  userId: string;
  outbox: Outbox;
  photoUploader: PhotoUploader;
  generateUuid: () => string;
  findPiece: (pieceId: string) => Piece | undefined;
  /** Removes entries together with their files. */
  removeEntries: (entries: readonly OutboxEntry[]) => Promise<void>;
  onQueued: () => void;
}

export function createWrites(options: WritesOptions): Writes {
  const { userId, outbox, photoUploader, generateUuid, removeEntries, onQueued } = options;

  async function queueChange(change: Change): Promise<void> {
    const piece = options.findPiece(change.targetId);
    await outbox.append({
      // The JSON round trip drops undefined fields, as storage and the request will.
      change: changeSchema.parse(JSON.parse(JSON.stringify(change))),
      pieceSummary: piece && { name: piece.name, currency: piece.currency },
    });
    onQueued();
  }

  const listEntries = (targetId: string): OutboxEntry[] =>
    outbox.getEntries().filter((entry) => entry.change.targetId === targetId);
  const listRejectedEntries = (targetId: string): OutboxEntry[] =>
    listEntries(targetId).filter((entry) => entry.status === 'rejected');

  return {
    async createPiece(body) {
      const targetId = body.id ?? generateUuid();
      await queueChange({ type: 'createPiece', targetId, body });
      return targetId;
    },
    updatePiece: (targetId, body) => queueChange({ type: 'updatePiece', targetId, body }),
    deletePiece: (targetId) => queueChange({ type: 'deletePiece', targetId }),
    saveSale: (targetId, body) => queueChange({ type: 'saveSale', targetId, body }),
    deleteSale: (targetId) => queueChange({ type: 'deleteSale', targetId }),
    updateCloset: (targetId, body) => queueChange({ type: 'updateCloset', targetId, body }),
    updateUser: (body) => queueChange({ type: 'updateUser', targetId: userId, body }),

    async addPhoto({ path }) {
      const targetId = generateUuid();
      await queueChange({ type: 'uploadPhoto', targetId, relativePath: path });
      return targetId;
    },
    async discardPhoto(photoKey) {
      await removeEntries(listEntries(photoKey));
      if (photoUploader.progressStore.getState().photoKey === photoKey) {
        photoUploader.cancelUpload();
        onQueued();
      }
    },

    async retryChanges(targetId) {
      for (const entry of listRejectedEntries(targetId)) {
        await outbox.setStatus(entry, { status: 'pending' });
      }
      onQueued();
    },
    discardRejectedChanges: (targetId) => removeEntries(listRejectedEntries(targetId)),
    discardRejectedFields: (pieceId) =>
      removeEntries(
        listRejectedEntries(pieceId).filter(
          ({ change }) => change.type === 'createPiece' || change.type === 'updatePiece',
        ),
      ),
  };
}
