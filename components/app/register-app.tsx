import "@/global.css";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { ServicesContext } from "@/hooks/use-services";
import type { AppServices } from "@/lib/services/app-services";

const routeContext = require.context("../../app", true, /\.tsx$/);

/** Starts the app with the services that the entry point chose. */
export function registerApp(services: AppServices): void {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  ));
}
