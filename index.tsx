import "@expo/metro-runtime";

import type { ReactElement } from "react";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";

import { ServicesProvider } from "@/components/app/services-provider";
import { createDeviceServices } from "@/lib/device/device-services";
import { storeBillingModule } from "@/modules/store-billing";

const services = createDeviceServices(storeBillingModule);
const routes = require.context("./app", true, /\.tsx$/);

function App(): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}

registerRootComponent(App);
