import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { CategoryChoice } from "@/lib/import/review-choices";
import type { ScreenshotChoices } from "@/lib/screenshot/draft-row";
import type { NewAccountValues } from "@/lib/validation/account-schema";
import type { RowValues } from "@/lib/validation/screenshot-row-schema";

export type WizardStep = "source" | "account" | "mapping" | "review";

type WizardSource = "file" | "screenshot";

export const WIZARD_STEPS: Record<WizardSource, WizardStep[]> = {
  file: ["source", "account", "mapping", "review"],
  screenshot: ["source", "account", "review"],
};

type ImportWizardState = ScreenshotChoices & {
  source: WizardSource;
  step: WizardStep;
  /** Null selects "New account". */
  accountId: string | null;
  /** Kept here so that it survives stepping back. */
  newAccount: NewAccountValues;
  isMappingCorrected: boolean;
  categoryChoices: CategoryChoice[];
  /** The likely duplicates that the user chose to import. */
  includedLineNumbers: number[];
};

type SourceOpened = Pick<ImportWizardState, "source" | "accountId"> & { currency: string };

const initialState: ImportWizardState = {
  source: "file",
  step: "source",
  accountId: null,
  newAccount: { name: "", currency: "" },
  isMappingCorrected: false,
  categoryChoices: [],
  includedLineNumbers: [],
  editedValues: {},
  confirmedLineNumbers: [],
};

function toggleLineNumber(lineNumbers: number[], lineNumber: number): number[] {
  return lineNumbers.includes(lineNumber)
    ? lineNumbers.filter((other) => other !== lineNumber)
    : [...lineNumbers, lineNumber];
}

/** Whether the user has made choices that belong to the picked file or screenshot. */
export function hasSourceChoices(state: ImportWizardState): boolean {
  return (
    state.isMappingCorrected ||
    state.categoryChoices.length > 0 ||
    state.confirmedLineNumbers.length > 0 ||
    Object.keys(state.editedValues).length > 0
  );
}

/** The user's position and choices in the wizard. Files and rows stay in the wizard's hooks. */
export const importWizardSlice = createSlice({
  name: "importWizard",
  initialState,
  reducers: {
    /** Moves to Account, with the account to preselect and the currency of a new one. */
    sourceOpened(state, action: PayloadAction<SourceOpened>): ImportWizardState {
      const { source, accountId, currency } = action.payload;
      const newAccount = { name: state.newAccount.name, currency };
      return { ...initialState, step: "account", source, accountId, newAccount };
    },
    /** Returns to Source, which drops the picked file or screenshot and its choices. */
    sourceClosed: (state): ImportWizardState => ({ ...initialState, newAccount: state.newAccount }),
    accountChosen(state, action: PayloadAction<string | null>) {
      // Another account has other likely duplicates, which the user has not seen.
      if (state.accountId !== action.payload) state.confirmedLineNumbers = [];
      state.accountId = action.payload;
    },
    newAccountChanged(state, action: PayloadAction<NewAccountValues>) {
      state.newAccount = action.payload;
    },
    stepOpened(state, action: PayloadAction<WizardStep>) {
      state.step = action.payload;
      state.includedLineNumbers = [];
    },
    mappingCorrected(state) {
      state.isMappingCorrected = true;
    },
    categoryChosen(state, action: PayloadAction<CategoryChoice>) {
      state.categoryChoices.push(action.payload);
    },
    likelyDuplicateToggled(state, { payload: lineNumber }: PayloadAction<number>) {
      state.includedLineNumbers = toggleLineNumber(state.includedLineNumbers, lineNumber);
    },
    rowEdited(state, { payload }: PayloadAction<{ lineNumber: number; values: RowValues }>) {
      state.editedValues[payload.lineNumber] = payload.values;
    },
    rowConfirmationToggled(state, { payload: lineNumber }: PayloadAction<number>) {
      state.confirmedLineNumbers = toggleLineNumber(state.confirmedLineNumbers, lineNumber);
    },
    wizardClosed: () => initialState,
  },
});

export const {
  sourceOpened,
  sourceClosed,
  accountChosen,
  newAccountChanged,
  stepOpened,
  mappingCorrected,
  categoryChosen,
  likelyDuplicateToggled,
  rowEdited,
  rowConfirmationToggled,
  wizardClosed,
} = importWizardSlice.actions;
