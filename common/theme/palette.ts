const light = {
  background: "#f8fafc",
  surface: "#ffffff",
  border: "#e2e8f0",
  primary: "#7c3aed",
  onPrimary: "#ffffff",
  tint: "#ede9fe",
  onTint: "#5b21b6",
  text: "#0f172a",
  mutedText: "#526077",
  danger: "#b91c1c",
  onDanger: "#ffffff",
  successTint: "#dcfce7",
  onSuccessTint: "#166534",
  keyboard: "#e2e8f0",
  key: "#ffffff",
  functionKey: "#cbd5e1",
};

export type Palette = typeof light;

const dark: Palette = {
  background: "#0f172a",
  surface: "#1e293b",
  border: "#334155",
  primary: "#b69cfb",
  onPrimary: "#1e1145",
  tint: "#352a66",
  onTint: "#ddd6fe",
  text: "#e2e8f0",
  mutedText: "#aab7ca",
  danger: "#fca5a5",
  onDanger: "#450a0a",
  successTint: "#14532d",
  onSuccessTint: "#bbf7d0",
  keyboard: "#111827",
  key: "#334155",
  functionKey: "#1e293b",
};

export const palettes = { light, dark };
