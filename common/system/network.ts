import type { Subscribe } from "./signal";

export interface Network {
  isOnline: () => boolean;
  onChange: Subscribe;
}
