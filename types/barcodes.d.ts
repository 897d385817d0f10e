// The encoders alone, without the packages' canvas and file renderers.

declare module 'qrcode/lib/core/qrcode' {
  export { create } from 'qrcode';
}
