import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { IsoMonth } from "@/lib/dates/iso-month";
import type { AnalysisSelection } from "@/lib/reports/analysis-scope";

const initialState: AnalysisSelection = {};

/** The month and account that Overview shows. */
export const overviewSlice = createSlice({
  name: "overview",
  initialState,
  reducers: {
    selectionChanged: (_state, action: PayloadAction<AnalysisSelection>) => action.payload,
    /** Shows the latest imported month for all accounts, so that the new rows are visible. */
    importCompleted: (_state, action: PayloadAction<IsoMonth>) => ({ month: action.payload }),
  },
});

export const { selectionChanged, importCompleted } = overviewSlice.actions;
