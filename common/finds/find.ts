export const findTypes = ["link", "address", "code", "date", "plan"] as const;
export type FindType = (typeof findTypes)[number];

export interface Find {
  type: FindType;
  value: string;
  /** UTF-16 offsets into the clip's text. The end is exclusive. */
  start: number;
  end: number;
}

/** The system's data detectors, which add to our own rules on phones. */
export type SystemDetector = (text: string) => Promise<Find[]>;
