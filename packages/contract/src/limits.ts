const BYTES_PER_MEGABYTE = 1024 * 1024;

export const LIMITS = {
  maxDisplayNameLength: 30,
  maxClosetNameLength: 40,
  maxPieceNameLength: 80,
  maxAttributeLength: 80,
  maxSizeLength: 30,
  maxNotesLength: 500,
  maxReasonLength: 200,
  maxSourceTitleLength: 300,
  maxSearchLength: 100,
  maxUrlLength: 2048,
  /** $1 billion in USD: a sum over every piece of an account stays a safe integer. */
  maxAmountCents: 100_000_000_000,
  maxPiecesPerAccount: 50_000,
  maxPhotosPerPiece: 4,
  maxPhotoSizeBytes: 10 * BYTES_PER_MEGABYTE,
  maxPhotoPixelCount: 64_000_000,
  maxCandidateCount: 3,
  maxImportRowCount: 10_000,
  maxImportSizeBytes: 10 * BYTES_PER_MEGABYTE,
  maxClosetCount: { free: 1, member: 10 },
  signInCodeLength: 6,
} as const;
