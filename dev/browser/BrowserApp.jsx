import { useEffect, useState } from "react";
import App from "../../src/App";
import { deviceServices } from "../../src/services";
import { loadDemo } from "../demoData";
import { createBrowserServices } from "./createBrowserServices";

async function prepareServices() {
  const url = new URL(window.location.href);
  if (url.searchParams.has("demo")) {
    await loadDemo(deviceServices.asyncStorage, url.searchParams.get("demo"));
    // A reload then acts as a relaunch, and does not replace the data again.
    url.searchParams.delete("demo");
    window.history.replaceState(null, "", url);
  }
  return { ...deviceServices, ...createBrowserServices(url.searchParams) };
}

export default function BrowserApp() {
  const [services, setServices] = useState(null);
  useEffect(() => {
    prepareServices().then(setServices);
  }, []);
  return services && <App services={services} />;
}
