import { useEffect, useState } from "react";
import App from "../../src/App";
import { deviceServices } from "../../src/services";
import { loadDemo } from "../demoData";
import { createBrowserServices } from "./createBrowserServices";

// Removes two differences from a phone: react-native-web ignores `thumbColor` while a switch is
// on, and a browser draws its own focus outline inside a field's frame.
const PHONE_APPEARANCE_CSS = `
  div:has(+ input[role="switch"]) { background: white !important }
  input, textarea { outline: none }
`;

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
  return (
    <>
      <style>{PHONE_APPEARANCE_CSS}</style>
      {services && <App services={services} />}
    </>
  );
}
