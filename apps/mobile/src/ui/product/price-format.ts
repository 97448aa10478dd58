import { formatPrice } from '../format';

interface Pack {
  priceMinor: number | null;
  currency: string;
  sizeMl: number | null;
}

/** "$12.00 for 30 ml", or as much of that as is known. */
export const packText = ({ priceMinor, currency, sizeMl }: Pack): string =>
  [
    priceMinor !== null && formatPrice(priceMinor, currency),
    sizeMl !== null && `${Number(sizeMl.toFixed(1))} ml`,
  ]
    .filter(Boolean)
    .join(' for ');
