import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ReactNode, type Ref, use } from "react";
import { type TextInput as NativeTextInput, View } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useAppColorScheme, usePalette } from "@/hooks/use-theme";
import { RADII } from "@/lib/theme/tokens";
import { IsInSheetContext } from "./sheet";
import { Text } from "./text";

const renderSheetInput: TextInputProps["render"] = (inputProps) => (
  <BottomSheetTextInput {...inputProps} />
);

type TextFieldProps = Omit<TextInputProps, "label" | "error" | "mode" | "render" | "ref"> & {
  ref?: Ref<NativeTextInput>;
  label: string;
  errorMessage?: string;
  /** Shown below the field while it has no error. */
  hint?: string;
};

/** A labelled input with its error below it. It works on a screen and inside a `Sheet`. */
export function TextField({ label, errorMessage, hint, ...inputProps }: TextFieldProps): ReactNode {
  const palette = usePalette();
  const sheetProps = use(IsInSheetContext) ? { render: renderSheetInput } : {};
  useAnnouncement(errorMessage);
  const footnote = errorMessage ?? hint;
  return (
    <View className="gap-1.5">
      <Text variant="captionStrong" tone="mutedForeground" className="px-1">
        {label}
      </Text>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={errorMessage !== undefined}
        keyboardAppearance={useAppColorScheme()}
        placeholderTextColor={palette.mutedForeground}
        outlineColor={palette.border}
        outlineStyle={{ borderRadius: RADII.button }}
        style={{ backgroundColor: palette.muted }}
        maxFontSizeMultiplier={2}
        {...sheetProps}
        {...inputProps}
      />
      {footnote !== undefined && (
        <Text
          role={errorMessage ? "alert" : undefined}
          variant="caption"
          tone={errorMessage ? "negative" : "mutedForeground"}
          className="px-1"
        >
          {footnote}
        </Text>
      )}
    </View>
  );
}
