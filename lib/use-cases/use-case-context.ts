import type { Database } from "@/lib/db/database";

/** What every use case takes as its first argument. */
export type UseCaseContext = {
  database: Database;
  getCurrentTime: () => Date;
  /** Returns a random UUID. */
  createId: () => string;
};
