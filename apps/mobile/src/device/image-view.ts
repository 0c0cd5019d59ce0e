import type { ImageStyle, StyleProp } from 'react-native';

export interface ImageViewSource {
  uri: string;
  headers?: Record<string, string>;
  /** Keeps an image cached while its `headers` change. */
  cacheKey?: string;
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
