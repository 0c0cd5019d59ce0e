import { createContext, use, useEffect, useState } from 'react';

/** Receives +1 when a card's image starts loading and -1 when it stops. */
export const ImageLoadingContext = createContext<(change: number) => void>(() => {});

/** Counts `uri` as loading until the returned callback is called or the image unmounts. */
export function useImageLoading(uri: string | undefined): () => void {
  const changeLoadingCount = use(ImageLoadingContext);
  const [settledUri, setSettledUri] = useState<string>();
  const isLoading = uri !== undefined && uri !== settledUri;

  useEffect(() => {
    if (!isLoading) return undefined;
    changeLoadingCount(1);
    return () => changeLoadingCount(-1);
  }, [isLoading, changeLoadingCount]);

  return () => setSettledUri(uri);
}
