import "i18next";
import type { Translations } from "./translations";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}
