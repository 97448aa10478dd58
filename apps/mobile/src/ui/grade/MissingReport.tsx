import FileX from 'lucide-react-native/icons/file-x';
import { Button } from '../Button';
import { useOpenTab } from '../routes';
import { Screen } from '../Screen';
import { EmptyState } from '../states';

/** What a link to a report shows where that report is not stored. */
export function MissingReport() {
  const openTab = useOpenTab();
  return (
    <Screen>
      <EmptyState
        icon={FileX}
        title="This report is not here"
        text="It was deleted, or made on another device. Reports stay on the device that made them."
      >
        <Button label="Grade a product" onPress={() => openTab('Grade')} />
      </EmptyState>
    </Screen>
  );
}
