import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Screen, Stack } from '../components';
import { describePhotoIndex, PhotoPager } from '../features/photos/PhotoPager';
import { UncroppedPhoto } from '../features/photos/UncroppedPhoto';
import { ZoomableView } from '../features/photos/ZoomableView';

type PhotoViewerScreenProps = StaticScreenProps<{
  photoKeys: readonly string[];
  initialIndex: number;
}>;

export function PhotoViewerScreen({ route }: PhotoViewerScreenProps): ReactElement {
  const { photoKeys, initialIndex } = route.params;
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  return (
    <Screen title={describePhotoIndex(pageIndex, photoKeys.length)} isScrollable={false}>
      <Stack fill onLayout={(event) => setSize(event.nativeEvent.layout)}>
        <PhotoPager
          photoKeys={photoKeys}
          initialIndex={initialIndex}
          height={height}
          scrollEnabled={!isZoomed}
          onIndexChange={setPageIndex}
          renderPhoto={(photoKey, index) => (
            <ZoomableView
              width={width}
              height={height}
              isZoomed={isZoomed}
              onZoomChange={setIsZoomed}
            >
              <UncroppedPhoto
                photoKey={photoKey}
                label={describePhotoIndex(index, photoKeys.length)}
              />
            </ZoomableView>
          )}
        />
      </Stack>
    </Screen>
  );
}
