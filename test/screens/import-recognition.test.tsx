import { screen, waitFor } from "expo-router/testing-library";
import {
  chooseScreenshot,
  confirmImport,
  confirmRows,
  openScreenshotReview,
} from "../support/import-wizard";
import { pressControl } from "../support/render-app";
import { createRecogniser, pickFile, renderWizard } from "../support/screenshot-wizard";

describe("recognition", () => {
  it.each([
    ["finds nothing", async () => []],
    ["fails", () => Promise.reject(new Error("Native module is missing"))],
  ])("says that no transactions were recognised when it %s", async (_, recogniseText) => {
    await renderWizard({ recogniseText });

    await chooseScreenshot();

    expect(await screen.findByText("No transactions recognised")).toBeOnTheScreen();
  });

  it("continues with a file when nothing was recognised", async () => {
    await renderWizard({ recogniseText: async () => [], pickFile });
    await chooseScreenshot();

    await pressControl("Import a file instead");

    expect(await screen.findByText("For statement.csv")).toBeOnTheScreen();
  });

  it("explains a refused picker and offers a file import", async () => {
    await renderWizard({ pickImage: async () => ({ ok: false, errorCode: "refused" }) });

    await chooseScreenshot();

    expect(await screen.findByText(/^Tallyglass needs the photo picker/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Import a file instead" })).toBeOnTheScreen();
  });

  it("stays on Source without an error when the picker is cancelled", async () => {
    const pickImage = jest.fn().mockResolvedValue({ ok: false, errorCode: "cancelled" });
    await renderWizard({ pickImage });

    await chooseScreenshot();
    await waitFor(() => expect(pickImage).toHaveBeenCalled());

    expect(await screen.findByText("What do you have?")).toBeOnTheScreen();
    expect(screen.queryByRole("alert")).toBeNull();
  });
});

describe("the picker's copy of the image", () => {
  async function renderWithCopy(recogniseText = createRecogniser("-4.60", "Today")) {
    const deletePickerCopies = jest.fn().mockResolvedValue(undefined);
    await renderWizard({ deletePickerCopies, recogniseText });
    await screen.findByRole("tab", { name: "Overview" });
    // Start-up deletes copies too.
    deletePickerCopies.mockClear();
    return deletePickerCopies;
  }

  it("is kept until the import ends", async () => {
    const deletePickerCopies = await renderWithCopy();
    await openScreenshotReview("Checking");
    await confirmRows("Coffee Corner");
    expect(deletePickerCopies).not.toHaveBeenCalled();

    await confirmImport();

    await waitFor(() => expect(deletePickerCopies).toHaveBeenCalledTimes(1));
  });

  it("is deleted on returning to Source", async () => {
    const deletePickerCopies = await renderWithCopy();
    await chooseScreenshot();

    await pressControl("Back");

    expect(deletePickerCopies).toHaveBeenCalledTimes(1);
  });

  it("is deleted when nothing is recognised", async () => {
    const deletePickerCopies = await renderWithCopy(async () => []);

    await chooseScreenshot();

    await waitFor(() => expect(deletePickerCopies).toHaveBeenCalledTimes(1));
  });
});
