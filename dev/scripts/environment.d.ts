declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    HERMES?: string;
    PAGE_URL?: string;
    PORT?: string;
    TEXTS?: string;
    TYPOS?: string;
  }
}
