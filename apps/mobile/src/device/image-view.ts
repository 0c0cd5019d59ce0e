import type { ImageStyle, StyleProp } from 'react-native';

/** The cache key is `uri` alone, so an image stays cached when its `headers` change. */
export interface ImageViewSource {
  uri: string;
  headers?: Record<string, string>;
}

/** Without `accessibilityLabel` the image is decorative. */
export interface ImageViewProps {
  source: ImageViewSource;
  /** By default the image covers its frame. */
  contentFit?: 'cover' | 'contain';
  style?: StyleProp<ImageStyle>;
  accessibilityLabel?: string;
  onLoad?: () => void;
  onError?: () => void;
}

export interface ImageCache {
  /** Stores an image on disk for offline use. Resolves with whether it succeeded. */
  prefetchImage(source: ImageViewSource): Promise<boolean>;
  clearCache(): Promise<void>;
}
