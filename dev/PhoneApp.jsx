import { useEffect } from "react";
import { DevSettings } from "react-native";
import App from "../src/App";
import { deviceServices } from "../src/services";
import { BILLING_RESULTS, createFakeBilling } from "./billing.fake";
import { DEMO_NAMES, loadDemo } from "./demoData";

const services = { ...deviceServices, billing: createFakeBilling() };

function addDevMenuItems() {
  for (const demoName of DEMO_NAMES) {
    DevSettings.addMenuItem(`Demo data: ${demoName}`, async () => {
      await loadDemo(services.asyncStorage, demoName);
      DevSettings.reload();
    });
  }
  for (const result of BILLING_RESULTS) {
    DevSettings.addMenuItem(`Billing: ${result}`, () => services.billing.setResult(result));
  }
}

export default function PhoneApp() {
  useEffect(addDevMenuItems, []);
  return <App services={services} />;
}
