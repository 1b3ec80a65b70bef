/** The system's on-device model. */
export interface Summarizer {
  isAvailable: () => Promise<boolean>;
  /** Rejects when the model fails. */
  summarize: (texts: string[]) => Promise<string>;
}
