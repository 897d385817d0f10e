// The encoders alone, without the packages' canvas and file renderers.

declare module 'qrcode/lib/core/qrcode' {
  export { create } from 'qrcode';
}

declare module 'jsbarcode/bin/barcodes/EAN_UPC' {
  export type Encoder = new (text: string, options: { flat: true }) => { encode(): { data: string } };
  export const EAN13: Encoder, EAN8: Encoder, UPC: Encoder;
}

declare module 'jsbarcode/bin/barcodes/CODE128' {
  export const CODE128: import('jsbarcode/bin/barcodes/EAN_UPC').Encoder;
}
