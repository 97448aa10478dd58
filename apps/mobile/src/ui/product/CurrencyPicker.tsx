import { capitalise, CURRENCIES } from '@skingrade/core';
import { useState } from 'react';
import { Picker } from '../Picker';

// Hermes has no Intl.DisplayNames, so the name is taken from an amount: "2 euros".
const nameOf = (currency: string) =>
  capitalise(
    (2)
      .toLocaleString('en', { style: 'currency', currency, currencyDisplay: 'name' })
      .replace(/^[\d.\s]+/, ''),
  );

export function CurrencyPicker(props: { onPick: (currency: string) => void; onClose: () => void }) {
  const [options] = useState(() =>
    CURRENCIES.map((code) => ({ value: code, label: code, detail: nameOf(code) })),
  );
  return <Picker title="Currency" options={options} {...props} />;
}
