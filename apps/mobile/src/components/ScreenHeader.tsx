import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** As in the system's navigation bars, a title grows only a little with the font scale. */
export const MAX_HEADER_FONT_SCALE = 1.3;

export interface ScreenHeaderProps {
  title?: ReactNode;
  actions?: ReactNode;
  /** The root of a tab: a large title and no back button. */
  isTab?: boolean;
}

export function ScreenHeader({ title, actions, isTab = false }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row gap="md" style={styles.header}>
      {isTab ? null : <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />}
      <Stack fill>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant={isTab ? 'title' : 'subheading'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </Stack>
      {actions ? <Row gap="sm">{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE + 2 * SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
});
