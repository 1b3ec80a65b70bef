import { createInstance } from "i18next";
import { english } from "./english";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: { translation: english } },
  initAsync: false,
  showSupportNotice: false,
  // Strings are only ever drawn as text, never as markup.
  interpolation: { escapeValue: false },
});

/** Every visible string comes through here. The keys are typed from the English files. */
export const t = i18n.getFixedT("en");
