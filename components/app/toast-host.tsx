import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { ToastAction } from "@/lib/toast";
import { DarkSchemeView } from "./theme-provider";

/** Clears the tab bar and its raised button. */
const BOTTOM_OFFSET = 92;

type ToastCardProps = ToastConfigParams<{ action?: ToastAction }>;

function ToastCard({ type, text1, props, isVisible, hide }: ToastCardProps): ReactNode {
  const isError = type === "error";
  const { action } = props;
  // The library keeps the last toast mounted off screen, where a screen reader would find it.
  if (!isVisible) return null;
  return (
    <View className="w-full px-5">
      {/* A light toast would be hard to tell from the cards below it. */}
      <DarkSchemeView>
        <View className="min-h-[52px] flex-row items-center gap-3 rounded-button border border-chart-inactive bg-muted pr-1 pl-4">
          <Icon
            icon={isError ? CircleAlert : CircleCheck}
            tone={isError ? "negative" : "positive"}
          />
          <Text variant="rowTitle" maxFontSizeMultiplier={1.3} className="flex-1 py-3 pr-2">
            {text1}
          </Text>
          {action && (
            <Button
              variant="ghost"
              isCompact
              label={action.label}
              onPress={() => {
                hide();
                action.onPress();
              }}
            />
          )}
        </View>
      </DarkSchemeView>
    </View>
  );
}

const renderToast = (props: ToastCardProps): ReactNode => <ToastCard {...props} />;

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={bottom + BOTTOM_OFFSET} />;
}
