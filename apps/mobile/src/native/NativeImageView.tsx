import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import type { ImageCache, ImageViewProps } from '../device';

export function NativeImageView(props: ImageViewProps): ReactElement {
  return (
    <Image
      {...props}
      accessible={props.accessibilityLabel !== undefined}
      contentFit={props.contentFit ?? 'cover'}
      cachePolicy="memory-disk"
      // Keeps a recycled list row from showing the previous row's image.
      recyclingKey={props.source.uri}
    />
  );
}

export const imageCache: ImageCache = {
  prefetchImage: ({ uri, headers }) => Image.prefetch(uri, { headers, cachePolicy: 'disk' }),
  async clearCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
