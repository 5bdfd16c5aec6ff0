import type { Session } from "./database";
import { type Settings, settings } from "./schema/settings";

/** Returns null until onboarding is complete. */
export async function findSettings(session: Session): Promise<Settings | null> {
  const [row] = await session.select().from(settings);
  return row ?? null;
}

export async function getSettings(session: Session): Promise<Settings> {
  const row = await findSettings(session);
  if (!row) throw new Error("The settings table has no row; onboarding is not complete");
  return row;
}

export async function insertSettings(session: Session, values: Settings): Promise<void> {
  await session.insert(settings).values(values);
}

export async function updateSettings(session: Session, changes: Partial<Settings>): Promise<void> {
  await session.update(settings).set(changes);
}
