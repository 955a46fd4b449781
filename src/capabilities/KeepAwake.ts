export interface KeepAwake {
  /** While enabled, the screen does not time out. */
  setKeepAwake(isEnabled: boolean): void;
}
