import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DividedCard, Icon, ListRow, Text, useSheet } from '../../components';
import { useUser } from '../../sync';
import { createStyles, RADII } from '../../theme';
import { DisplayNameSheet } from './DisplayNameSheet';

export function ProfileCard(): ReactElement {
  const styles = useStyles();
  const { displayName, email } = useUser();
  const sheet = useSheet();

  const avatar = (
    <View style={styles.avatar}>
      <Text variant="heading" color="accentText" maxFontSizeMultiplier={1.2}>
        {[...displayName][0]?.toUpperCase()}
      </Text>
    </View>
  );
  return (
    <>
      <DividedCard>
        <ListRow
          aria-label={`Edit display name, ${displayName}, ${email}`}
          leading={avatar}
          title={displayName}
          subtitle={email}
          trailing={<Icon icon={Pencil} size={18} color="textSecondary" />}
          onPress={sheet.open}
        />
      </DividedCard>
      <DisplayNameSheet sheet={sheet} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSoft,
  },
}));
