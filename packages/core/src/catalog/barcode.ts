export type BarcodeReading =
  | {
      ok: true;
      /** The 14-digit form, which every spelling of one code shares. */
      gtin: string;
      /** The less likely meaning of eight digits that are valid both as EAN-8 and as UPC-E. */
      alternative: string | null;
    }
  | { ok: false; code: 'notAProductCode' | 'badLength' | 'badCheckDigit'; message: string };

/** The GS1 check digit that follows these digits. */
export function gtinCheckDigit(digits: string): number {
  let sum = 0;
  for (let index = 0; index < digits.length; index++) {
    sum += Number(digits[index]) * ((digits.length - index) % 2 === 1 ? 3 : 1);
  }
  return (10 - (sum % 10)) % 10;
}

function checked(digits: string): string | null {
  return gtinCheckDigit(digits.slice(0, -1)) === Number(digits.slice(-1)) ? digits.padStart(14, '0') : null;
}

// UPC-E is a UPC-A with a run of zeros left out. Its seventh digit says where they stood.
function fromUpcE(digits: string): string | null {
  if (!/^[01]/.test(digits)) return null;
  const mode = Number(digits[6]);
  const cut = Math.min(Math.max(mode, 2), 5) + 1;
  const maker = digits.slice(0, cut) + (mode <= 2 ? String(mode) : '');
  const item = digits.slice(cut, mode >= 5 ? 7 : 6);
  return checked(maker.padEnd(6, '0') + item.padStart(5, '0') + digits.slice(7));
}

function meanings(digits: string, format: string): (string | null)[] {
  const gtin = checked(digits);
  if (digits.length > 8) return [gtin, gtin?.startsWith('000000') ? fromUpcE(gtin.slice(6)) : null];
  if (/upc/i.test(format)) return [fromUpcE(digits)];
  if (/ean/i.test(format)) return [gtin];
  // GS1 keeps EAN-8 codes that start with 0 for shops' own use, so on a pack such a code is a UPC-E.
  return digits.startsWith('0') ? [fromUpcE(digits), gtin] : [gtin, fromUpcE(digits)];
}

/** Reads a scanned or typed EAN-8, UPC-E, UPC-A, EAN-13 or GTIN-14. `format` is the scanner's name for it. */
export function readBarcode(text: string, format = ''): BarcodeReading {
  const digits = text.normalize('NFKC').replace(/[\s-]/g, '');
  if (!/^\d*$/.test(digits) || !/^$|ean|upc|itf|interleaved/i.test(format)) {
    const message = 'That is not a product barcode. Look for the bars with 8 to 14 digits beneath them.';
    return { ok: false, code: 'notAProductCode', message };
  }
  if (![8, 12, 13, 14].includes(digits.length)) {
    const message = `A barcode has 8, 12, 13 or 14 digits, and this has ${digits.length}.`;
    return { ok: false, code: 'badLength', message };
  }
  const [gtin, alternative = null] = meanings(digits, format).filter((meaning) => meaning !== null);
  if (gtin) return { ok: true, gtin, alternative };
  const message = 'The check digit does not match, so a digit was misread or mistyped.';
  return { ok: false, code: 'badCheckDigit', message };
}

/** A GTIN-14 without its padding, in a form that `readBarcode` reads back to the same code. */
export const printedBarcode = (gtin: string): string => gtin.replace(/^0{6}(?=[1-9])|^0/, '');
