import { readFileSync } from "node:fs";
import { fireEvent, screen } from "expo-router/testing-library";
import type { SqlConnection } from "@/lib/db/database";
import type { AppServices, PickedFile } from "@/lib/services/app-services";
import { pressControl, renderApp } from "./render-app";

export function readSample(name: string): PickedFile {
  return { name, bytes: Uint8Array.from(readFileSync(`dev/samples/${name}`)) };
}

export function createCsvFile(...lines: string[]): PickedFile {
  return { name: "statement.csv", bytes: new TextEncoder().encode(lines.join("\n")) };
}

export const COFFEE_FILE = createCsvFile(
  "Date,Description,Amount",
  "2026-12-14,Coffee Corner 1234,-3.80",
  "2026-12-15,Coffee Corner 5521,-4.20",
  "2026-12-16,Alder & Finch salary,900.00",
);

/** Renders the app with a document picker that returns `file`. */
export function renderWithFile(connection: SqlConnection, file: PickedFile, url = "/") {
  const pickFile = async () => ({ ok: true, value: file }) as const;
  return renderApp({ connection, url, services: { pickFile } });
}

/** Renders the app with a photo picker that returns an image. Its text is the five canned rows. */
export function renderWithImage(connection: SqlConnection, services: Partial<AppServices> = {}) {
  const image = { name: "banking-app.png", uri: "file:///cache/1.png", width: 780, height: 1688 };
  const pickImage = async () => ({ ok: true, value: image }) as const;
  return renderApp({ connection, services: { pickImage, ...services } });
}

export async function chooseScreenshot() {
  await pressControl("Import");
  await pressControl(/^Screenshot \(beta\)/);
}

export async function openScreenshotReview(accountName?: string) {
  await chooseScreenshot();
  await submitAccount(accountName);
  await screen.findByText("Every row needs checking");
}

export async function confirmRows(...descriptions: string[]) {
  for (const description of descriptions) await pressControl(`Confirm ${description}`, "checkbox");
}

/** Opens the wizard from the tab bar and picks the file. */
export async function chooseFile() {
  await pressControl("Import");
  await pressControl(/^File \(CSV\/Excel\)/);
}

/** Leaves Account with a new account named `accountName`, or with the preselected account. */
export async function submitAccount(accountName?: string) {
  if (accountName) fireEvent.changeText(await screen.findByLabelText("Account name"), accountName);
  await pressControl("Continue");
}

export async function openMapping(accountName?: string) {
  await chooseFile();
  await submitAccount(accountName);
  await screen.findByLabelText("Step 3 of 4: Mapping");
}

export async function openReview(accountName?: string) {
  await openMapping(accountName);
  await pressControl("Looks right");
  await screen.findByLabelText("Step 4 of 4: Review");
}

/** Presses Review's button and waits for the toast. */
export async function confirmImport() {
  await pressControl(/^Import \d+ transactions?$/);
  await screen.findByText(/^\d+ transactions? imported$/);
}
