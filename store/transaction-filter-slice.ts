import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { TransactionFilter } from "@/lib/db/transaction-filter";

const initialState: TransactionFilter = {};

/** The filter of the Transactions tab. */
export const transactionFilterSlice = createSlice({
  name: "transactionFilter",
  initialState,
  reducers: {
    filterChanged: (_state, action: PayloadAction<TransactionFilter>) => action.payload,
  },
});

export const { filterChanged } = transactionFilterSlice.actions;
