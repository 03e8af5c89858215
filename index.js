import { registerRootComponent } from "expo";
import App from "./src/App";
import { deviceServices } from "./src/services";

function ReleaseApp() {
  return <App services={deviceServices} />;
}

registerRootComponent(ReleaseApp);
