import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { IsoMonth } from "@/lib/dates/iso-month";

type OverviewState = {
  /** Undefined shows the latest month with data. */
  month?: IsoMonth;
  /** Undefined shows all accounts. */
  accountId?: string;
};

const initialState: OverviewState = {};

export const overviewSlice = createSlice({
  name: "overview",
  initialState,
  reducers: {
    monthSelected(state, action: PayloadAction<IsoMonth>) {
      state.month = action.payload;
    },
    accountSelected(state, action: PayloadAction<string | undefined>) {
      state.accountId = action.payload;
    },
    /** Shows the latest imported month for all accounts, so that the new rows are visible. */
    importCompleted: (_state, action: PayloadAction<IsoMonth>) => ({ month: action.payload }),
  },
});

export const { monthSelected, accountSelected, importCompleted } = overviewSlice.actions;
