import { screen } from "expo-router/testing-library";
import { pressControl, renderApp } from "../support/render-app";
import { createTestDatabase } from "../support/test-database";

describe("start-up", () => {
  it("opens Overview after a retry when the database failed to open once", async () => {
    const { connection } = await createTestDatabase();
    const openConnection = jest
      .fn()
      .mockRejectedValueOnce(new Error("disk I/O error"))
      .mockResolvedValue(connection);
    renderApp({ services: { openConnection } });

    expect(await screen.findByText("Tallyglass could not start")).toBeOnTheScreen();
    await pressControl("Try again");

    expect(await screen.findByRole("tab", { name: "Overview" })).toBeSelected();
  });

  it("asks for an update when a newer release wrote the database", async () => {
    const { connection } = await createTestDatabase();
    await connection.execute("pragma user_version = 99", []);

    renderApp({ connection });

    expect(await screen.findByText("Update Tallyglass")).toBeOnTheScreen();
  });
});
