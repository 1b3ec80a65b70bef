import type { Frame } from "@jackdaw/keyboard/src/contracts/host";

export const placeAt = ({ x, y, width, height }: Frame) =>
  ({ position: "absolute", left: x, top: y, width, height }) as const;
