import { deviceServices } from "@/lib/services/device-services";
import { openSqliteConnection } from "@/lib/services/sqlite-connection";

jest.mock("expo-crypto", () => ({}));
jest.mock("@/lib/services/delete-picker-copies", () => ({}));
jest.mock("@/lib/services/pick-file", () => ({}));
jest.mock("@/lib/services/pick-image", () => ({}));
jest.mock("@/lib/services/recognise-text", () => ({}));
jest.mock("@/lib/services/sqlite-connection", () => ({
  openSqliteConnection: jest.fn(async () => ({ execute: jest.fn() })),
}));

describe("deviceServices", () => {
  it("opens the database once, however often the app starts", async () => {
    await deviceServices.openConnection();
    await deviceServices.openConnection();
    expect(openSqliteConnection).toHaveBeenCalledTimes(1);
  });
});
