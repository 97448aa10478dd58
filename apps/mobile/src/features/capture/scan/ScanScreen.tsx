import { useIsFocused } from '@react-navigation/native';
import { printedBarcode, type BarcodeReading } from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageSearch from 'lucide-react-native/icons/package-search';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { creditOf, lookUpBarcode } from '../../../data/catalog';
import { Button } from '../../../ui/Button';
import { dotted } from '../../../ui/format';
import { Screen } from '../../../ui/Screen';
import { EmptyState, Loading } from '../../../ui/states';
import { fieldsOf } from '../catalog-fields';
import { OtherWays } from '../OtherWays';
import { useHandOver } from '../useHandOver';
import { Scanner } from './Scanner';

export function ScanScreen() {
  const focused = useIsFocused();
  const { handOver, question } = useHandOver();
  const lookup = useMutation({
    mutationFn: async (reading: BarcodeReading) => (reading.ok ? lookUpBarcode(reading.gtin) : null),
    meta: { showsOwnError: true },
  });
  // Given to each call, since these are dropped if the user leaves before the answer comes.
  const look = (reading: BarcodeReading) =>
    lookup.mutate(reading, { onSuccess: (product) => product && handOver(fieldsOf(product)) });
  const scanAgain = <Button kind="quiet" label="Scan again" onPress={lookup.reset} />;

  function content() {
    const { variables: reading, data: product, error } = lookup;
    if (!reading) return focused && <Scanner onRead={look} />;
    if (!reading.ok) {
      return (
        <EmptyState
          icon={ScanBarcode}
          title="The barcode was misread"
          text="Its digits do not add up. Flatten the pack, avoid glare and try once more."
        >
          <Button label="Scan again" onPress={lookup.reset} />
          <OtherWays />
        </EmptyState>
      );
    }
    const barcode = printedBarcode(reading.gtin);
    if (lookup.isPending) return <Loading label={`Looking up ${barcode}`} />;
    if (product) {
      return (
        <EmptyState icon={PackageCheck} title={product.name} text={dotted(product.brand, creditOf(product))}>
          <Button label="Use this product" onPress={() => handOver(fieldsOf(product))} />
          {scanAgain}
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon={error ? WifiOff : PackageSearch}
        title={error ? 'Barcode lookup needs a connection' : 'Not in the catalog yet'}
        text={`${error ? `${error.message} ` : ''}The ingredient list is all that a grade needs, and barcode ${barcode} is kept with it.`}
      >
        <OtherWays known={{ barcode }} best="photo" />
        {error && <Button kind="quiet" label="Try again" onPress={() => look(reading)} />}
        {scanAgain}
      </EmptyState>
    );
  }

  return (
    <Screen>
      {content()}
      {question}
    </Screen>
  );
}
