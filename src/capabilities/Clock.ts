export type CancelTimer = () => void;

export interface Clock {
  getCurrentTime(): Date;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}
