import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { IsoMonth } from "@/lib/dates/iso-month";
import type { AnalysisSelection } from "@/lib/reports/analysis-scope";

type OverviewState = {
  selection: AnalysisSelection;
  /** Changes with each import, which returns Overview to its top. */
  importCount: number;
};

const initialState: OverviewState = { selection: {}, importCount: 0 };

export const overviewSlice = createSlice({
  name: "overview",
  initialState,
  reducers: {
    selectionChanged(state, action: PayloadAction<AnalysisSelection>) {
      state.selection = action.payload;
    },
    /** Shows the latest imported month for all accounts, so that the new rows are visible. */
    importCompleted(state, action: PayloadAction<IsoMonth>) {
      state.selection = { month: action.payload };
      state.importCount += 1;
    },
  },
});

export const { selectionChanged, importCompleted } = overviewSlice.actions;
