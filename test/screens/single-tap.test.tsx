import { renderHook } from "@testing-library/react-native";
import { useSingleTap } from "@/hooks/use-single-tap";

afterEach(() => jest.restoreAllMocks());

it.each([
  [499, 1],
  [500, 2],
])("for two taps %i ms apart, calls the handler %i times", (intervalMs, callCount) => {
  const handler = jest.fn();
  const { result } = renderHook(() => useSingleTap(handler));
  const now = jest.spyOn(performance, "now").mockReturnValue(0);

  result.current();
  now.mockReturnValue(intervalMs);
  result.current();

  expect(handler).toHaveBeenCalledTimes(callCount);
});
