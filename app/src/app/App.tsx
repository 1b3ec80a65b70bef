import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { EmptyState } from "../common/components/States";
import type { AppPorts } from "../common/ports";
import { themes } from "../common/theme/themes";

export const App = ({ ports }: { ports: AppPorts }) => {
  const theme = themes[useColorScheme() === "dark" ? "dark" : "light"];
  return (
    <PaperProvider theme={theme.paper}>
      <EmptyState icon="cellphone" title={ports.deviceName} />
    </PaperProvider>
  );
};
