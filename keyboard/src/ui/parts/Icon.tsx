import type { Palette } from "@jackdaw/common/theme/palette";
import { Image } from "react-native";
import { usePalette } from "../theme";
import icons from "./icons.json";

export type IconName = keyof typeof icons;

interface Props {
  name: IconName;
  size?: number;
  color?: keyof Palette;
}

export const Icon = ({ name, size = 22, color = "text" }: Props) => {
  const colors = usePalette();
  return (
    <Image
      aria-hidden
      fadeDuration={0}
      source={{ uri: icons[name] }}
      tintColor={colors[color]}
      style={{ width: size, height: size }}
    />
  );
};
