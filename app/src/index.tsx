import { registerRootComponent } from "expo";
import { App } from "./app/App";
import { registerBackgroundSync } from "./infrastructure/expoBackgroundSync";
import { createPhonePorts } from "./infrastructure/phonePorts";

const ports = createPhonePorts();

registerRootComponent(() => <App ports={ports} />);
void registerBackgroundSync(ports);
