import { createSlice } from "@reduxjs/toolkit";

export const importWizardSlice = createSlice({
  name: "importWizard",
  initialState: {},
  reducers: {},
});
