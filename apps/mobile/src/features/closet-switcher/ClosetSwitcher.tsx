import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@worthrobe/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Divider,
  Icon,
  ListRow,
  MAX_HEADER_FONT_SCALE,
  Sheet,
  Stack,
  Text,
  Touchable,
  useSheet,
} from '../../components';
import { useClosets, useSelectCloset, useSelectedCloset } from '../../sync';
import { SPACING, useBreakpoints } from '../../theme';
import { ClosetOption } from './ClosetOption';

/** A longer name does not fit beside the header's buttons at the title's size. */
const MAX_TITLE_LENGTH = 12;

/** The Closet screen's title, which opens the list of closets. */
export function ClosetSwitcher(): ReactElement | null {
  const navigation = useNavigation();
  const sheet = useSheet();
  const closets = useClosets();
  const selectedCloset = useSelectedCloset();
  const selectCloset = useSelectCloset();
  const { isNarrow, isLargeText } = useBreakpoints();
  if (selectedCloset === null) return null;

  const isCompact = isLargeText || selectedCloset.name.length > MAX_TITLE_LENGTH;
  const compactVariant = isNarrow ? 'subheading' : 'heading';
  const isAtLimit = closets.length >= LIMITS.maxClosetCount.member;
  const openClosetForm = (closetId?: string): void =>
    sheet.closeThen(() => navigation.navigate('ClosetForm', { closetId }));

  return (
    <>
      <Touchable
        aria-label={`${selectedCloset.name}, switch closet`}
        onPress={sheet.open}
        style={styles.title}
      >
        <Text
          variant={isCompact ? compactVariant : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.name}
        >
          {selectedCloset.name}
        </Text>
        <Icon icon={ChevronDown} color="textSecondary" />
      </Touchable>
      <Sheet sheet={sheet} title="Closets">
        <Stack>
          {closets.map((closet) => (
            <ClosetOption
              key={closet.id}
              closet={closet}
              isSelected={closet.id === selectedCloset.id}
              onPress={() => {
                selectCloset(closet.id);
                sheet.close();
              }}
            />
          ))}
        </Stack>
        <Divider />
        <Stack>
          <ListRow
            isFlush
            icon={Plus}
            title="New closet"
            subtitle={isAtLimit ? `You have all ${closets.length} closets` : undefined}
            disabled={isAtLimit}
            onPress={() => openClosetForm()}
          />
          <ListRow
            isFlush
            icon={Pencil}
            title="Rename or delete"
            subtitle={selectedCloset.name}
            onPress={() => openClosetForm(selectedCloset.id)}
          />
        </Stack>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACING.sm,
  },
  name: { flexShrink: 1 },
});
