import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { CategoryChoice } from "@/lib/import/review-choices";
import type { NewAccountValues } from "@/lib/validation/account-schema";

export type WizardStep = "source" | "account" | "mapping" | "review";

type WizardSource = "file" | "screenshot";

export const WIZARD_STEPS: Record<WizardSource, WizardStep[]> = {
  file: ["source", "account", "mapping", "review"],
  screenshot: ["source", "account", "review"],
};

type ImportWizardState = {
  source: WizardSource;
  step: WizardStep;
  /** Null selects "New account". */
  accountId: string | null;
  /** Kept here so that it survives stepping back. */
  newAccount: NewAccountValues;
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
  categoryChoices: [],
  includedLineNumbers: [],
};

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
    accountChosen(state, action: PayloadAction<string | null>) {
      state.accountId = action.payload;
    },
    newAccountChanged(state, action: PayloadAction<NewAccountValues>) {
      state.newAccount = action.payload;
    },
    stepOpened(state, action: PayloadAction<WizardStep>) {
      state.step = action.payload;
      state.includedLineNumbers = [];
    },
    categoryChosen(state, action: PayloadAction<CategoryChoice>) {
      state.categoryChoices.push(action.payload);
    },
    likelyDuplicateToggled(state, { payload: lineNumber }: PayloadAction<number>) {
      const index = state.includedLineNumbers.indexOf(lineNumber);
      if (index < 0) state.includedLineNumbers.push(lineNumber);
      else state.includedLineNumbers.splice(index, 1);
    },
    wizardClosed: () => initialState,
  },
});

export const {
  sourceOpened,
  accountChosen,
  newAccountChanged,
  stepOpened,
  categoryChosen,
  likelyDuplicateToggled,
  wizardClosed,
} = importWizardSlice.actions;
