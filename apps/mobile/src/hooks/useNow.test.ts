import { act, renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";

import { useNow } from "./useNow";

test("the time moves on the minute, and at once on return to the app", () => {
  jest.useFakeTimers({ now: Date.parse("2025-06-10T08:20:45Z") });
  const { result } = renderHook(useNow);
  act(() => jest.advanceTimersByTime(15_000));
  expect(result.current).toBe(Date.parse("2025-06-10T08:21:00Z"));

  jest.setSystemTime(Date.parse("2025-06-11T06:00:10Z"));
  const [, onAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  act(() => onAppState("active"));
  expect(result.current).toBe(Date.parse("2025-06-11T06:00:10Z"));
});
