import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { type IsoDate, toIsoDate } from "@/lib/dates/iso-date";
import { useServices } from "./use-services";

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** Today's date, read again when the app returns to the foreground. */
export function useToday(): IsoDate {
  const { getCurrentTime } = useServices();
  return useSyncExternalStore(subscribeToAppState, () => toIsoDate(getCurrentTime()));
}
