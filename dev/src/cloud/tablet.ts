import { useStore } from "zustand";
import { createKeptStore } from "../browser/keptStore";
import { createDevice, type Device } from "../device/device";

const power = createKeptStore("secondDevice", { isOn: false });
let tablet: Device | undefined;

export const switchTablet = (isOn: boolean) => power.setState({ isOn });

const deviceIfOn = ({ isOn }: { isOn: boolean }) =>
  isOn ? (tablet ??= createDevice("Tablet")) : null;

/** The second device, or null while it is switched off. It keeps its data either way. */
export const useTablet = () => useStore(power, deviceIfOn);
