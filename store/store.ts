import { combineSlices, configureStore, createAction, type Store } from "@reduxjs/toolkit";
import { useSelector } from "react-redux";
import { importWizardSlice } from "./import-wizard-slice";
import { overviewSlice } from "./overview-slice";
import { transactionFilterSlice } from "./transaction-filter-slice";

/** Returns every slice to its initial state. */
export const allDataErased = createAction("allDataErased");

const sliceReducer = combineSlices(overviewSlice, transactionFilterSlice, importWizardSlice);

type AppState = ReturnType<typeof sliceReducer>;

/** The store holds UI state only. Stored data lives in SQLite and is read through hooks. */
export function createStore(): Store<AppState> {
  return configureStore<AppState>({
    reducer: (state, action) =>
      sliceReducer(allDataErased.match(action) ? undefined : state, action),
  });
}

export const useAppSelector = useSelector.withTypes<AppState>();
