import { hasErrorCode } from '../../api/api-error';
import type { ApiClient } from '../../api/api-types';
import type { OutboxEntry } from './outbox-entry';

/** Makes the REST call for any change but a photo upload. */
export async function sendChange(
  client: ApiClient,
  { change, idempotencyKey }: OutboxEntry,
  signal: AbortSignal,
): Promise<unknown> {
  const options = { idempotencyKey, signal };
  const params = { pieceId: change.targetId };
  switch (change.type) {
    case 'createPiece':
      return client.call('createPiece', { body: { ...change.body, id: change.targetId } }, options);
    case 'updatePiece':
      return client.call('updatePiece', { params, body: change.body }, options);
    case 'deletePiece':
      return client.call('deletePiece', { params }, options).catch((error: unknown) => {
        // Another phone deleted the piece first, which is the result that the user asked for.
        if (!hasErrorCode(error, 'not_found')) throw error;
      });
    case 'saveSale':
      return client.call('saveSale', { params, body: change.body }, options);
    case 'deleteSale':
      return client.call('deleteSale', { params }, options);
    case 'updateCloset':
      return client.call(
        'updateCloset',
        { params: { closetId: change.targetId }, body: change.body },
        options,
      );
    case 'updateUser':
      return client.call('updateCurrentUser', { body: change.body }, options);
    case 'uploadPhoto':
      throw new Error('sendChange does not handle change.type uploadPhoto');
  }
}
