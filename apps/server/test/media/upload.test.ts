import { randomBytes, randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { LIMITS, type PhotoVariant } from '@worthrobe/contract';
import sharp from 'sharp';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createSession } from '../../src/modules/auth/sessions';
import { findPhoto, getStoredSizeBytes } from '../../src/modules/media/queries';
import { deletePhotos, readPhotoBytes, storeImage } from '../../src/modules/media/service';
import { createPhotoForm, createPlainImage, uploadPhotos } from '../support/photo-upload';
import { startTestServer } from '../support/test-server';

const server = await startTestServer({ environment: { PHOTO_QUOTA_MEGABYTES: '1' } });
const { dependencies } = server;
const owner = await server.createAccount();
const jpeg = await createPlainImage().jpeg().toBuffer();
/** 96 by 64 pixels, red on the left and blue on the right, to be shown rotated a quarter turn. */
const heic = await readFile(new URL('rotated.heic', import.meta.url));

function createNoise(sideLength: number): ReturnType<typeof sharp> {
  const raw = { width: sideLength, height: sideLength, channels: 3 } as const;
  return sharp(randomBytes(sideLength * sideLength * 3), { raw });
}

async function uploadAndRead(
  file: Uint8Array,
  variant: PhotoVariant = 'full',
): Promise<Uint8Array> {
  const [key = ''] = await uploadPhotos(owner, [file]);
  return readPhotoBytes(dependencies, { key, ownerId: owner.user.id }, variant);
}

async function getUploadErrorCode(files: Uint8Array[], client = owner): Promise<string> {
  return (await client.callForError('uploadPhotos', { body: createPhotoForm(files) })).code;
}

async function isTopLeftRed(image: Uint8Array): Promise<boolean> {
  const [red = 0, , blue = 0] = await sharp(image).raw().toBuffer();
  return red > 200 && blue < 60;
}

describe('an accepted upload', () => {
  it('returns one key per file', async () => {
    expect(new Set(await uploadPhotos(owner, [jpeg, jpeg, jpeg, jpeg])).size).toBe(4);
  });

  it.each(['png', 'webp'] as const)('stores a %s named photo.jpg as JPEG', async (format) => {
    const stored = await uploadAndRead(await createPlainImage().toFormat(format).toBuffer());
    expect((await sharp(stored).metadata()).format).toBe('jpeg');
  });

  it.each([
    ['full', 2048],
    ['thumbnail', 480],
  ] as const)('limits the %s variant to %i px', async (variant, expectedWidth) => {
    const stored = await uploadAndRead(
      await createPlainImage(3000, 600).jpeg().toBuffer(),
      variant,
    );
    expect((await sharp(stored).metadata()).width).toBe(expectedWidth);
  });

  it.each([
    [1, 'northwest'],
    [2, 'northeast'],
    [3, 'southeast'],
    [4, 'southwest'],
    [5, 'northwest'],
    [6, 'southwest'],
    [7, 'southeast'],
    [8, 'northeast'],
  ])('applies EXIF orientation %i', async (orientation, gravity) => {
    const input = { create: { width: 16, height: 16, channels: 3, background: 'red' } } as const;
    const file = await createPlainImage()
      .composite([{ input, gravity }])
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    expect(await isTopLeftRed(await uploadAndRead(file))).toBe(true);
  });

  it('applies the rotation of a HEIC', async () => {
    const stored = await uploadAndRead(heic);
    expect(await sharp(stored).metadata()).toMatchObject({ width: 64, height: 96 });
    expect(await isTopLeftRed(stored)).toBe(true);
  });

  it.each(['full', 'thumbnail'] as const)(
    'keeps no location in the %s variant',
    async (variant) => {
      const file = await createPlainImage()
        .withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
        .jpeg()
        .toBuffer();
      expect((await sharp(file).metadata()).exif).toBeDefined();
      expect((await sharp(await uploadAndRead(file, variant)).metadata()).exif).toBeUndefined();
    },
  );

  it('accepts a file of exactly 10 MB', async () => {
    const file = Buffer.concat([jpeg], LIMITS.maxPhotoSizeBytes);
    expect(await uploadPhotos(owner, [file])).toHaveLength(1);
  });
});

describe('a refused upload', () => {
  it('names a fifth photo', async () => {
    expect(await getUploadErrorCode([jpeg, jpeg, jpeg, jpeg, jpeg])).toBe('too_many_photos');
  });

  it('names an 11 MB photo', async () => {
    const file = Buffer.concat([jpeg], 11 * 1024 * 1024);
    expect(await getUploadErrorCode([file])).toBe('photo_too_large');
  });

  it.each([
    ['text', 'name,brand\n'],
    ['an empty file', ''],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('names %s as unsupported', async (_, content) => {
    expect(await getUploadErrorCode([Buffer.from(content)])).toBe('unsupported_image');
  });

  it.each(['jpeg', 'png', 'webp'] as const)('names a truncated %s as corrupt', async (format) => {
    const file = await createNoise(200).toFormat(format).toBuffer();
    expect(await getUploadErrorCode([file.subarray(0, file.length / 2)])).toBe('corrupt_image');
  });

  it('names a truncated HEIC as corrupt', async () => {
    expect(await getUploadErrorCode([heic.subarray(0, -40)])).toBe('corrupt_image');
  });

  it('names more than 64 megapixels from the header alone', async () => {
    const file = Buffer.from(jpeg);
    const sizeOffset = file.indexOf(Buffer.from([0xff, 0xc0])) + 5;
    file.writeUInt16BE(8001, sizeOffset);
    file.writeUInt16BE(8000, sizeOffset + 2);
    expect(await getUploadErrorCode([file])).toBe('photo_resolution_too_high');
  });

  it.each([
    ['no file', new FormData()],
    ['JSON', {}],
  ])('names a body with %s as invalid', async (_, body) => {
    expect((await owner.callForError('uploadPhotos', { body })).code).toBe('invalid_request');
  });

  it('names a body that ends inside a file as invalid', async () => {
    const { accessToken } = await createSession(dependencies, owner.user.id);
    const response = await server.fetchPath('/media', {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${accessToken}`,
        'Content-Type': 'multipart/form-data; boundary=x',
      },
      body: '--x\r\nContent-Disposition: form-data; name="photos"; filename="a.jpg"\r\n\r\nabc',
    });
    expect(response.status).toBe(400);
  });

  it('stores none of the files when one is bad', async () => {
    const account = await server.createAccount();
    await getUploadErrorCode([jpeg, Buffer.from('text')], account);
    expect(await getStoredSizeBytes(dependencies.database, account.user.id)).toBe(0);
  });

  it('names the quota', async () => {
    const file = await createNoise(1600).jpeg().toBuffer();
    expect(await getUploadErrorCode([file], await server.createAccount())).toBe(
      'photo_quota_exceeded',
    );
  });
});

describe('an upload that fills the disk', () => {
  /** The first photo fits, and the second leaves an empty file. */
  async function uploadToFullDisk(): Promise<{ errorCode: string; ownerId: string }> {
    const account = await server.createAccount();
    const putFile = dependencies.storage.put.bind(dependencies.storage);
    vi.spyOn(dependencies.storage, 'put')
      .mockImplementationOnce(putFile)
      .mockImplementationOnce(putFile)
      .mockImplementationOnce(async (storageKey) => {
        await putFile(storageKey, '');
        throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
      });
    return { errorCode: await getUploadErrorCode([jpeg, jpeg], account), ownerId: account.user.id };
  }

  afterEach(() => vi.restoreAllMocks());

  it('is refused as an outage, which the app retries', async () => {
    expect((await uploadToFullDisk()).errorCode).toBe('service_unavailable');
  });

  it('leaves no file', async () => {
    const { ownerId } = await uploadToFullDisk();

    const directory = `${dependencies.config.STORAGE_DIRECTORY}/users/${ownerId}/photos`;
    expect(await readdir(directory)).toEqual([]);
  });
});

describe('a client-generated key', () => {
  it('stores a photo once over concurrent retries', async () => {
    const account = await server.createAccount();
    const photoKey = randomUUID();
    await Promise.all([1, 2, 3].map(() => uploadPhotos(account, [jpeg], photoKey)));

    const photo = await findPhoto(dependencies.database, photoKey);
    expect(await getStoredSizeBytes(dependencies.database, account.user.id)).toBe(photo?.sizeBytes);
  });

  it('keeps the first content', async () => {
    const [key = ''] = await uploadPhotos(owner, [jpeg], randomUUID());
    await uploadPhotos(owner, [await createPlainImage(99, 99).jpeg().toBuffer()], key);

    const stored = await readPhotoBytes(dependencies, { key, ownerId: owner.user.id }, 'full');
    expect((await sharp(stored).metadata()).width).toBe(64);
  });

  it("is refused when it is another user's", async () => {
    const [photoKey] = await uploadPhotos(owner, [jpeg]);
    const other = await server.createAccount();
    const request = { query: { photoKey }, body: createPhotoForm([jpeg]) };
    expect((await other.callForError('uploadPhotos', request)).code).toBe('not_found');
  });
});

describe('storeImage', () => {
  it.each(['gif', 'avif'] as const)('accepts a %s from the web', async (format) => {
    const key = await storeImage(
      dependencies,
      owner.user.id,
      await createPlainImage().toFormat(format).toBuffer(),
    );
    expect(await findPhoto(dependencies.database, key)).toMatchObject({ ownerId: owner.user.id });
  });
});

describe('deletePhotos', () => {
  it('removes the row and the files', async () => {
    const [key = ''] = await uploadPhotos(owner, [jpeg]);
    await deletePhotos(dependencies, [key]);

    expect(await findPhoto(dependencies.database, key)).toBeNull();
    await expect(
      readPhotoBytes(dependencies, { key, ownerId: owner.user.id }, 'full'),
    ).rejects.toThrow();
  });
});
