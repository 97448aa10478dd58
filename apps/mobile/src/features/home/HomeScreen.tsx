import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { IconButton } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { RecentGrades } from './RecentGrades';

export function HomeScreen() {
  const navigation = useNavigation();
  return (
    <Screen
      title="Today"
      action={<IconButton label="Settings" icon={Settings} onPress={() => navigation.navigate('Settings')} />}
    >
      <RecentGrades />
    </Screen>
  );
}
