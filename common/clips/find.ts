export const findTypes = ["link", "address", "code", "date", "plan"] as const;
export type FindType = (typeof findTypes)[number];

export interface Find {
  type: FindType;
  /** As it is written, but for the gap in a code and the line breaks in an address. */
  value: string;
  /** A date or plan with its day worked out: `Dinner, Fri 8 Jan 2027, 7 pm`. It is never stored. */
  reading?: string;
  /** UTF-16 offsets into the clip's text. The end is exclusive. */
  start: number;
  end: number;
}

/** The system's data detectors, which add to our own rules on phones. */
export type SystemDetector = (text: string) => Promise<Find[]>;
