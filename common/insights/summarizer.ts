/** The system's on-device model. It rejects where there is none, or when it fails. */
export interface Summarizer {
  summarize: (texts: string[]) => Promise<string>;
}
