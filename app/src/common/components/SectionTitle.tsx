import { space } from "@jackdaw/common/theme/metrics";
import { Text } from "react-native-paper";
import { makeStyles } from "../theme/makeStyles";

export const SectionTitle = ({ children }: { children: string }) => (
  <Text
    role="heading"
    aria-level={2}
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
