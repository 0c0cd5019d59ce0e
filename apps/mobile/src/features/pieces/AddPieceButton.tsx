import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Link from 'lucide-react-native/icons/link';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ActionSheet, Icon, Touchable, useSheet, type SheetAction } from '../../components';
import { createStyles, RADII } from '../../theme';

export function AddPieceButton(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const sheet = useSheet();

  const actions: SheetAction[] = [
    {
      label: 'Add from photo',
      subtitle: 'The piece, its label or its box',
      icon: Camera,
      onPress: () => navigation.navigate('AddFromPhoto'),
    },
    {
      label: 'Add from link',
      subtitle: 'A product page or a listing',
      icon: Link,
      onPress: () => navigation.navigate('AddFromLink'),
    },
    {
      label: 'Enter by hand',
      subtitle: 'Works without a connection',
      icon: PencilLine,
      onPress: () => navigation.navigate('PieceForm', {}),
    },
  ];

  return (
    <>
      <Touchable aria-label="Add a piece" onPress={sheet.open} style={styles.button}>
        <Icon icon={Plus} size={26} color="onAccent" />
      </Touchable>
      <ActionSheet sheet={sheet} title="Add a piece" actions={actions} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 20px ${colors.accentGlow}`,
  },
}));
