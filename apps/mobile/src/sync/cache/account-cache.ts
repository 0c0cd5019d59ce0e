import {
  closetSchema,
  userSchema,
  type Closet,
  type Piece,
  type Source,
  type SyncPage,
  type User,
} from '@worthrobe/contract';
import { z } from 'zod';
import { parseJson } from '../../api/parse-json';
import type { KeyValueStorage } from '../key-value-storage';
import { applyChangesToShards, type PieceShards } from './piece-shards';

/**
 * Increment when the stored shape of a piece or source changes. Those are not validated on read,
 * which would make a launch five times slower; a cache of another version is pulled again instead.
 */
const CACHE_FORMAT_VERSION = 1;
const MANIFEST_KEY = 'manifest';

const manifestSchema = z.object({
  formatVersion: z.literal(CACHE_FORMAT_VERSION),
  user: userSchema,
  closets: z.array(closetSchema),
  cursor: z.string().optional(),
  hasSynced: z.boolean(),
  shardCount: z.int(),
});

/** The account as the server last reported it, without unsent changes. */
export interface ServerData {
  user: User;
  closets: Closet[];
  shards: PieceShards;
  cursor?: string;
  /** False until the last page of the first pull: before that, totals would be incomplete. */
  hasSynced: boolean;
}

const getShardKey = (shardIndex: number): string => `pieces/${shardIndex}`;
const getSourcesKey = (pieceId: string): string => `sources/${pieceId}`;

export function createEmptyServerData(user: User): ServerData {
  return { user, closets: [], shards: [], hasSynced: false };
}

async function readShards(storage: KeyValueStorage, shardCount: number): Promise<Piece[][] | null> {
  const shardKeys = Array.from({ length: shardCount }, (_, shardIndex) => getShardKey(shardIndex));
  const textByKey = await storage.getMany(shardKeys);
  try {
    return shardKeys.map((key) => JSON.parse(textByKey[key] ?? '') as Piece[]);
  } catch {
    return null;
  }
}

/** Erases a cache that is damaged, has another format version or belongs to another account. */
export async function loadServerData(storage: KeyValueStorage, user: User): Promise<ServerData> {
  const manifest = parseJson(await storage.getItem(MANIFEST_KEY), manifestSchema);
  if (manifest?.user.id === user.id) {
    const shards = await readShards(storage, manifest.shardCount);
    const { closets, cursor, hasSynced } = manifest;
    if (shards !== null) return { user: manifest.user, closets, cursor, hasSynced, shards };
  }
  await storage.clear();
  return createEmptyServerData(user);
}

function serializeSourcesByPiece(page: SyncPage): Record<string, string> {
  const sourcesByPieceId = new Map<string, Source[]>(page.pieces.map((piece) => [piece.id, []]));
  for (const source of page.sources) sourcesByPieceId.get(source.pieceId)?.push(source);
  return Object.fromEntries(
    [...sourcesByPieceId].map(([id, sources]) => [getSourcesKey(id), JSON.stringify(sources)]),
  );
}

/** Stores the changed shards and the new cursor in one atomic write, and returns the new data. */
export async function storeSyncPage(
  storage: KeyValueStorage,
  previous: ServerData,
  page: SyncPage,
): Promise<ServerData> {
  const next: ServerData = {
    ...previous,
    ...page.account,
    shards: applyChangesToShards(previous.shards, page.pieces, page.deletedPieceIds),
    cursor: page.cursor,
    hasSynced: previous.hasSynced || !page.hasMore,
  };

  const { shards, ...summary } = next;
  const manifest: z.infer<typeof manifestSchema> = {
    ...summary,
    formatVersion: CACHE_FORMAT_VERSION,
    shardCount: shards.length,
  };
  const entries = serializeSourcesByPiece(page);
  entries[MANIFEST_KEY] = JSON.stringify(manifest);
  shards.forEach((shard, shardIndex) => {
    if (shard !== previous.shards[shardIndex]) {
      entries[getShardKey(shardIndex)] = JSON.stringify(shard);
    }
  });

  await storage.removeMany(page.deletedPieceIds.map(getSourcesKey));
  await storage.setMany(entries);
  return next;
}

export async function readPieceSources(
  storage: KeyValueStorage,
  pieceId: string,
): Promise<Source[]> {
  return JSON.parse((await storage.getItem(getSourcesKey(pieceId))) ?? '[]') as Source[];
}
