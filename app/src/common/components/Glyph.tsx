import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memo } from "react";

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

export interface GlyphProps {
  name: GlyphName;
  color?: string;
  size?: number;
}

/** An icon that only decorates, so screen readers pass over it. */
export const Glyph = memo(({ name, color, size = 22 }: GlyphProps) => (
  <MaterialCommunityIcons
    aria-hidden
    name={name}
    color={color}
    size={size}
    style={{ lineHeight: size }}
  />
));
