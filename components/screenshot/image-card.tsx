import Maximize2 from "lucide-react-native/icons/maximize-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, Pressable, View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useHasLargeText } from "@/hooks/use-theme";

type ImageCardProps = { imageUri: string; onOpenImage: () => void };

/** A thumbnail of the screenshot beside the request to check every row. */
export function ImageCard({ imageUri, onOpenImage }: ImageCardProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <Card className={hasLargeText ? "gap-3" : "flex-row items-center gap-4"}>
      <Pressable
        role="button"
        aria-label={t("screenshot.review.viewImage")}
        onPress={onOpenImage}
        className="h-24 w-16 overflow-hidden rounded-tile border border-border bg-muted active:opacity-70"
      >
        <Image source={{ uri: imageUri }} resizeMode="cover" className="flex-1" />
        <View className="absolute right-1 bottom-1 rounded-full bg-primary p-1.5">
          <Icon icon={Maximize2} size={12} tone="onPrimary" />
        </View>
      </Pressable>
      <View className="shrink gap-1">
        <Text role="heading" variant="button">
          {t("screenshot.review.title")}
        </Text>
        <Text variant="caption" tone="mutedForeground">
          {t("screenshot.review.message")}
        </Text>
      </View>
    </Card>
  );
}
