// The package ships TypeScript source that fails strict checks, so tsconfig.json points here instead.
import type { ReactElement } from 'react';

export const Toast: {
  show(options: { type: 'default'; props: unknown; useModal: boolean; visibilityTime: number }): void;
  hide(): void;
};

export default function ToastManager<Props>(props: {
  config: { default: (toast: { props: Props }) => ReactElement };
  useModal: boolean;
  showProgressBar: boolean;
  position: 'top' | 'bottom';
  topOffset: number;
}): ReactElement;
