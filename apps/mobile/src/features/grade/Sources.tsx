import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const sources = [
  { screen: 'Scan', label: 'Scan', spoken: 'Scan a barcode', icon: ScanBarcode },
  { screen: 'LabelPhoto', label: 'Photo', spoken: 'Photo of the label', icon: Camera },
  { screen: 'Search', label: 'Search', spoken: 'Search by name', icon: Search },
] as const;

/** The ways to fill the form without typing. */
export function Sources() {
  const navigation = useNavigation();
  const colors = useColors();
  return (
    <Inline align="stretch" wrap>
      {sources.map(({ screen, label, spoken, icon }) => (
        <Touchable
          key={screen}
          aria-label={spoken}
          onPress={() => navigation.navigate(screen)}
          style={[styles.tile, { backgroundColor: colors.accentSoft }]}
        >
          <Icon glyph={icon} color="accent" size={26} />
          <Text variant="label" color="accent">
            {label}
          </Text>
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 80,
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.lg,
  },
});
