import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";

// The timeout runs on fake timers, so it bounds the number of polls and not the real time.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => AsyncStorage.clear());
