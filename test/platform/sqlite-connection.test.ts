import { requireOptionalNativeModule } from "expo";
import { openDatabaseAsync } from "expo-sqlite";
import { openSqliteConnection } from "@/lib/services/sqlite-connection";

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };

jest.mock("expo", () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock("expo-sqlite", () => ({
  defaultDatabaseDirectory: "/app/Documents/SQLite",
  openDatabaseAsync: jest.fn(async () => ({ prepareAsync: async () => mockStatement })),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(requireOptionalNativeModule).mockReturnValue(null);
});

describe("openSqliteConnection", () => {
  it("excludes the database directory from backup on iOS", async () => {
    const excludeDirectory = jest.fn();
    jest.mocked(requireOptionalNativeModule).mockReturnValue({ excludeDirectory });
    await openSqliteConnection();
    expect(excludeDirectory).toHaveBeenCalledWith("/app/Documents/SQLite");
  });

  it("does not open a database that it could not exclude from backup", async () => {
    const excludeDirectory = jest.fn().mockRejectedValue(new Error("Write failed"));
    jest.mocked(requireOptionalNativeModule).mockReturnValue({ excludeDirectory });
    await expect(openSqliteConnection()).rejects.toThrow("Write failed");
    expect(openDatabaseAsync).not.toHaveBeenCalled();
  });

  it("returns rows on a platform without the backup module", async () => {
    mockStatement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: async () => [[7]] });
    const connection = await openSqliteConnection();
    expect(await connection.execute("SELECT ?", [7])).toEqual([[7]]);
  });

  it("finalizes a statement that fails", async () => {
    mockStatement.executeForRawResultAsync.mockRejectedValue(new Error("disk is full"));
    const connection = await openSqliteConnection();
    await expect(connection.execute("VACUUM", [])).rejects.toThrow("disk is full");
    expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
  });
});
