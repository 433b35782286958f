export type Unsubscribe = () => void;

export type Tone =
  | 'accuracyLost'
  | 'accuracyRestored'
  | 'confirmation'
  | 'refusal'
  | 'approach'
  | 'arrival'
  | 'alarm';

export type HapticEffect = 'selection' | 'success' | 'refusal';

/** Both methods ignore a device failure, so that it never interrupts a measurement. */
export interface Feedback {
  playTone(tone: Tone): void;
  playHaptic(effect: HapticEffect): void;
}

export interface Network {
  /** Calls `listener` with the current state, and then on each change. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
  fetch(url: string, options?: RequestInit): Promise<Response>;
}

export interface SecretStore {
  /** A key holds only letters, digits, `.`, `-` and `_`. */
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export interface System {
  operatingSystem: 'android' | 'ios';
  appVersion: string;
  /** BCP 47 tags, in the user's order of preference. */
  getLanguageTags(): string[];
  openAppSettings(): Promise<void>;
  hideSplashScreen(): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
}
