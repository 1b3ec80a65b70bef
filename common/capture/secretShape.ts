const PRIVATE_KEY = /-----BEGIN [A-Z ]{0,20}PRIVATE KEY(?: BLOCK)?-----/;

/** Whether unmarked text has the shape of a secret. */
export const looksSecret = (text: string) => PRIVATE_KEY.test(text);
