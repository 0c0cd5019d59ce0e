import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Stack, Text, Touchable } from '../../components';
import { SPACING } from '../../theme';
import type { HelpTopic } from './help-topics';

export function HelpAnswer({ question, paragraphs }: HelpTopic['answers'][number]): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-label={question}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.question}
      >
        <Stack fill>
          <Text variant="bodyStrong">{question}</Text>
        </Stack>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded ? (
        <Stack gap="sm" style={styles.answer}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </Stack>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  answer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
