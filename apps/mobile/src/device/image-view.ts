import type { ImageStyle, StyleProp } from 'react-native';

/** The cache key is `uri` alone, so an image stays cached when its `headers` change. */
export interface ImageViewSource {
  uri: string;
  headers?: Record<string, string>;
}

/** The image covers its frame. Without `accessibilityLabel` it is decorative. */
export interface ImageViewProps {
  source: ImageViewSource;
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
