import "@expo/metro-runtime";

import type { ReactElement } from "react";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";

import { ServicesProvider } from "@/components/app/services-provider";
import { createDeviceServices } from "@/lib/device/device-services";
import type { AppServices } from "@/lib/services/app-services";
import { DevPanel } from "./dev-panel";
import { fakeAdSlot } from "./fake-ad-slot";
import { fakeStore } from "./fake-store";

const services: AppServices = { ...createDeviceServices(fakeStore), adSlot: fakeAdSlot };
const routes = require.context("../app", true, /\.tsx$/);

function DevApp(): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
      <DevPanel />
    </ServicesProvider>
  );
}

registerRootComponent(DevApp);
