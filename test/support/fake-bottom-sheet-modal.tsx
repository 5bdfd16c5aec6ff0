import { useImperativeHandle } from "react";
import { Portal } from "react-native-paper";

/** Like the real modal, and unlike the library's mock, it renders outside the screen that opens it. */
export function FakeBottomSheetModal({ ref, onAnimate, children }) {
  useImperativeHandle(ref, () => ({ present: onAnimate }));
  return <Portal>{children}</Portal>;
}
