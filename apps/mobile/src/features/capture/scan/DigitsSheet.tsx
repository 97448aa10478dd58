import { readBarcode, type BarcodeReading } from '@skingrade/core';
import { useState } from 'react';
import { Button } from '../../../ui/Button';
import { Field } from '../../../ui/Field';
import { Sheet } from '../../../ui/Sheet';

interface Props {
  onRead: (reading: BarcodeReading) => void;
  onClose: () => void;
}

export function DigitsSheet({ onRead, onClose }: Props) {
  const [digits, setDigits] = useState('');
  const [error, setError] = useState<string>();
  const submit = () => {
    const reading = readBarcode(digits);
    if (reading.ok) onRead(reading);
    else setError(reading.message);
  };
  return (
    <Sheet title="Type the digits" onClose={onClose}>
      <Field
        label="Barcode"
        hint="All the digits under the bars, with the small ones at either end."
        value={digits}
        error={error}
        onChangeText={(text) => {
          setDigits(text);
          setError(undefined);
        }}
        onSubmitEditing={submit}
        inputMode="numeric"
        maxLength={40}
        autoFocus
      />
      <Button label="Look it up" onPress={submit} />
    </Sheet>
  );
}
