import type { AppServices } from "@/lib/services/app-services";
import { createCsvFile, renderWithImage } from "./import-wizard";
import { createTestDatabase } from "./test-database";

const STATEMENT_FILE = createCsvFile(
  "Date,Description,Amount",
  "2027-01-08,POS 4412 LINDEN PHARM,-12.95",
  "2027-01-08,Kiosk Nord,-2.40",
);

export const pickFile = async () => ({ ok: true, value: STATEMENT_FILE }) as const;

export async function renderWizard(services: Partial<AppServices> = {}) {
  const database = await createTestDatabase();
  renderWithImage(database.connection, services);
  return database;
}

/** Returns a recogniser that finds one row, below `dateHeader` when it is given. */
export function createRecogniser(amount: string, dateHeader?: string) {
  return async () => [
    ...(dateHeader ? [{ text: dateHeader, x: 48, y: 300, height: 36 }] : []),
    { text: "Coffee Corner", x: 190, y: 400, height: 42 },
    { text: amount, x: 920, y: 400, height: 42 },
  ];
}
