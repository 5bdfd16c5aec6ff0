import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import { Sheet } from "@/components/ui/sheet";
import type { PickedImage } from "@/lib/services/app-services";

/** The picker reports a size of 0 when the system gives none. */
const PHONE_ASPECT_RATIO = 9 / 19.5;

type ImageSheetProps = { image: PickedImage; onClose: () => void };

/** The screenshot at the full width of the phone. A long one scrolls. */
export function ImageSheet({ image, onClose }: ImageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { uri, width, height } = image;
  const title = t("screenshot.review.imageTitle");
  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <View
        className="-mx-2 overflow-hidden rounded-card border border-border bg-muted"
        style={{ aspectRatio: width > 0 && height > 0 ? width / height : PHONE_ASPECT_RATIO }}
      >
        <Image alt={title} source={{ uri }} resizeMode="contain" className="flex-1" />
      </View>
    </Sheet>
  );
}
