import { space } from "@jackdaw/common/theme/metrics";
import type { TextProps } from "react-native";
import { Text } from "react-native-paper";
import { makeStyles } from "../theme/makeStyles";

interface SectionTitleProps extends Pick<TextProps, "role"> {
  children: string;
}

export const SectionTitle = ({
  children,
  role = "heading",
}: SectionTitleProps) => (
  <Text
    role={role}
    aria-level={role === "heading" ? 2 : undefined}
    variant="titleSmall"
    style={useStyles().title}
  >
    {children}
  </Text>
);

const useStyles = makeStyles((palette) => ({
  title: {
    color: palette.mutedText,
    paddingBottom: space(2),
    paddingHorizontal: space(1),
  },
}));
