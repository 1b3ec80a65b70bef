declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    PAGE_URL?: string;
    PORT?: string;
  }
}
