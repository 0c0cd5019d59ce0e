import { createContext, use, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { LIGHT_INK, type Ink } from '../card-palette';

const InkContext = createContext(LIGHT_INK);

export function useInk(): Ink {
  return use(InkContext);
}

/** A view whose text and lines take the colors that are readable on it. */
export function Surface({ ink, ...viewProps }: ViewProps & { ink: Ink }): ReactElement {
  return (
    <InkContext value={ink}>
      <View {...viewProps} />
    </InkContext>
  );
}
