import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import type { ImageCache, ImageViewProps, ImageViewSource } from '../../src/device';

const objectUrlsByUri = new Map<string, string>();

/** An <img> cannot send headers, so an authorized image is fetched into an object URL. */
async function resolveImageUrl({ uri, headers }: ImageViewSource): Promise<string> {
  if (headers === undefined) {
    return uri;
  }
  let objectUrl = objectUrlsByUri.get(uri);
  if (objectUrl === undefined) {
    const response = await fetch(uri, { headers });
    if (!response.ok) {
      throw new Error(`Image request failed with status ${response.status}`);
    }
    objectUrl = URL.createObjectURL(await response.blob());
    objectUrlsByUri.set(uri, objectUrl);
  }
  return objectUrl;
}

export const browserImageCache: ImageCache = {
  prefetchImage: (source) =>
    resolveImageUrl(source).then(
      () => true,
      () => false,
    ),
  clearCache: async () => objectUrlsByUri.clear(),
};

export function BrowserImageView({
  source,
  contentFit = 'cover',
  ...imageProps
}: ImageViewProps): ReactElement {
  const [imageUrl, setImageUrl] = useState<string | null>(null);
  const loadImage = useEffectEvent(() =>
    resolveImageUrl(source).then(setImageUrl, () => imageProps.onError?.()),
  );
  const authorization = JSON.stringify(source.headers);
  useEffect(() => void loadImage(), [source.uri, authorization]);

  return imageUrl === null ? (
    <View style={imageProps.style} />
  ) : (
    <Image {...imageProps} source={{ uri: imageUrl }} resizeMode={contentFit} />
  );
}
