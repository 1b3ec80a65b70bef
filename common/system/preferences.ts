/** Small values that outlive a launch. AsyncStorage has this shape. */
export interface Preferences {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}
