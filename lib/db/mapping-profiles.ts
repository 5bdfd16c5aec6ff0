import { desc, eq } from "drizzle-orm";
import type { Session } from "./database";
import { type MappingProfile, mappingProfiles } from "./schema/imports";

/** Returns the profiles saved for one layout, most recently used first. */
export function listMappingProfiles(
  session: Session,
  headerSignature: string,
): Promise<MappingProfile[]> {
  return session
    .select()
    .from(mappingProfiles)
    .where(eq(mappingProfiles.headerSignature, headerSignature))
    .orderBy(desc(mappingProfiles.lastUsedAt));
}

export async function upsertMappingProfile(
  session: Session,
  profile: MappingProfile,
): Promise<void> {
  await session
    .insert(mappingProfiles)
    .values(profile)
    .onConflictDoUpdate({
      target: [mappingProfiles.headerSignature, mappingProfiles.accountId],
      set: { mapping: profile.mapping, lastUsedAt: profile.lastUsedAt },
    });
}
