import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { useAppColorScheme, usePalette } from "@/hooks/use-theme";
import { FONT_FAMILIES } from "@/lib/theme/tokens";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { IsInSheetContext } from "./sheet";

const MAX_SEARCH_LENGTH = 100;

type SearchFieldProps = { placeholder: string; value: string; onChange: (value: string) => void };

export function SearchField({ placeholder, value, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <View className="flex-row items-center gap-2.5 rounded-button bg-muted pl-3.5">
      <Icon icon={Search} size={18} tone="mutedForeground" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={palette.mutedForeground}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={useAppColorScheme()}
        maxFontSizeMultiplier={1.5}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: 46,
          padding: 0,
          paddingRight: 6,
          color: palette.foreground,
          fontFamily: FONT_FAMILIES.regular,
          fontSize: 15,
        }}
      />
      {value !== "" && (
        <IconButton
          icon={X}
          size={18}
          tone="mutedForeground"
          label={t("common.clearSearch")}
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}
