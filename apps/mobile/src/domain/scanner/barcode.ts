const EAN_8_LENGTH = 8;
const EAN_13_LENGTH = 13;
const CODE_PATTERN = /^(\d{8}|\d{12,14})$/;

export const BARCODE_SYMBOLOGIES = ['ean13', 'ean8', 'upc_a', 'upc_e'] as const;

/** `unknown` is a typed code, whose symbology follows from its length and check digit. */
export type BarcodeSymbology = (typeof BARCODE_SYMBOLOGIES)[number] | 'unknown';

function hasValidCheckDigit(digits: string): boolean {
  const sum = [...digits].reverse().reduce((total, digit, index) => total + Number(digit) * (index % 2 ? 3 : 1), 0);
  return sum % 10 === 0;
}

/** Restores the zeros that UPC-E omits. The sixth data digit says where they go. */
function expandUpcE(code: string): string {
  const data = code.slice(1, 7);
  const lastDigit = Number(data[5]);
  let expanded = `${data.slice(0, 5)}0000${lastDigit}`;
  if (lastDigit <= 2) expanded = `${data.slice(0, 2)}${lastDigit}0000${data.slice(2, 5)}`;
  else if (lastDigit <= 4) expanded = `${data.slice(0, lastDigit)}00000${data.slice(lastDigit, 5)}`;
  return `${code[0]}${expanded}${code[7]}`;
}

function isUpcE(digits: string, symbology: BarcodeSymbology): boolean {
  if (!/^[01]\d{7}$/.test(digits)) return false;
  return symbology === 'upc_e' || (symbology === 'unknown' && !hasValidCheckDigit(digits));
}

/**
 * Returns the 13 digits (8 for EAN-8) that identify the product, or null for an invalid code.
 * Leading zeros are not significant, as on the server, so UPC-A and EAN-13 readings of one label agree.
 */
export function normalizeBarcode(code: string, symbology: BarcodeSymbology): string | null {
  const digits = code.replace(/[\s-]/g, '');
  if (!CODE_PATTERN.test(digits)) return null;
  const significant = (isUpcE(digits, symbology) ? expandUpcE(digits) : digits).replace(/^0+/, '');
  if (significant === '' || significant.length > EAN_13_LENGTH || !hasValidCheckDigit(significant)) return null;
  return significant.padStart(significant.length > EAN_8_LENGTH ? EAN_13_LENGTH : EAN_8_LENGTH, '0');
}
