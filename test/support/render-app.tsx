import { randomUUID } from "node:crypto";
import { fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { recogniseCannedText } from "@/dev/fake-recogniser";
import { openNodeConnection } from "@/dev/node-connection";
import { ServicesContext } from "@/hooks/use-services";
import type { SqlConnection } from "@/lib/db/database";
import type { AppServices } from "@/lib/services/app-services";
import { getTestTime } from "./test-database";

type RenderOptions = { connection?: SqlConnection; url?: string; services?: Partial<AppServices> };

/**
 * Renders the real routes. Pass the `connection` of a test database to start with data, and render
 * twice with one connection for a restart. Without one, the app is a fresh install.
 */
export function renderApp({
  connection = openNodeConnection(),
  url = "/",
  services = {},
}: RenderOptions = {}) {
  const appServices: AppServices = {
    openConnection: async () => connection,
    pickFile: async () => ({ ok: false, errorCode: "cancelled" }),
    pickImage: async () => ({ ok: false, errorCode: "cancelled" }),
    deletePickerCopies: async () => undefined,
    recogniseText: recogniseCannedText,
    getCurrentTime: getTestTime,
    createId: randomUUID,
    ...services,
  };
  return renderRouter("./app", {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={appServices}>{children}</ServicesContext>,
  });
}

/** Waits for the control with this role and name, and presses it. */
export async function pressControl(name: string | RegExp, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
}
