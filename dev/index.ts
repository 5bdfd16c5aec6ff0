import "@expo/metro-runtime";
import { Platform } from "react-native";
import { registerApp } from "@/components/app/register-app";
import type { SqlConnection } from "@/lib/db/database";
import { deviceServices } from "@/lib/services/device-services";
import { openSqliteConnection } from "@/lib/services/sqlite-connection";
import { browserServices } from "./browser/browser-services";
import { prepareBrowser } from "./browser/prepare-browser";
import { createContext } from "./create-context";
import { injectFaults } from "./database-faults";
import { recogniseCannedText } from "./fake-recogniser";
import { SCENARIOS } from "./scenarios";

const isBrowser = Platform.OS === "web";
const urlScenario = isBrowser ? new URLSearchParams(location.search).get("scenario") : null;
const loadScenario = SCENARIOS[urlScenario ?? process.env.EXPO_PUBLIC_SCENARIO ?? ""];

async function openConnection(): Promise<SqlConnection> {
  if (!loadScenario) return injectFaults(await deviceServices.openConnection());
  const connection = await openSqliteConnection(":memory:");
  await loadScenario(await createContext(connection, deviceServices));
  return injectFaults(connection);
}

if (isBrowser) prepareBrowser();

registerApp({
  ...deviceServices,
  ...(isBrowser ? browserServices : {}),
  openConnection,
  recogniseText: recogniseCannedText,
});
