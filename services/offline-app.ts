export interface Activity {
  inMidSale(): boolean;
  /** The screen holds nothing that a reload would lose. */
  atRest(): boolean;
  /** The server has come back, perhaps as a new version. */
  onReconnect(listener: () => void): void;
}

/** A phone has the app installed already, and updates it through its own store. */
export function keepAppOffline(_activity: Activity): void {}
