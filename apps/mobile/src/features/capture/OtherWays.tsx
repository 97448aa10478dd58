import Camera from 'lucide-react-native/icons/camera';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ProductForm } from '../../data/product-form';
import { Button } from '../../ui/Button';
import { useHandOver } from './useHandOver';

interface Props {
  /** What is known of the product so far, which goes along. */
  known?: Partial<ProductForm>;
  /** The way to put forward, if any. */
  best?: 'photo' | 'paste';
  withoutPhoto?: boolean;
}

/** The ways in that need no catalog and no connection. */
export function OtherWays({ known = {}, best, withoutPhoto }: Props) {
  const { handOver, question } = useHandOver();
  const kindOf = (way: Props['best']) => (way === best ? 'primary' : 'secondary');
  return (
    <>
      {!withoutPhoto && (
        <Button
          kind={kindOf('photo')}
          icon={Camera}
          label="Read a photo of the label"
          onPress={() => handOver(known, 'photo')}
        />
      )}
      <Button
        kind={kindOf('paste')}
        icon={ClipboardPaste}
        label="Paste the ingredients"
        onPress={() => handOver(known)}
      />
      {question}
    </>
  );
}
