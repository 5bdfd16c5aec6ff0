import CloudOff from "lucide-react-native/icons/cloud-off";
import Database from "lucide-react-native/icons/database";
import FileText from "lucide-react-native/icons/file-text";
import Lock from "lucide-react-native/icons/lock";
import Trash2 from "lucide-react-native/icons/trash-2";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppVersion } from "@/components/settings/app-version";
import { ListCard } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Screen, ScrollContent, StackHeader } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/route-error-boundary";

const TOPICS = [
  { key: "offline", icon: WifiOff },
  { key: "stored", icon: Database },
  { key: "files", icon: FileText },
  { key: "backup", icon: CloudOff },
  { key: "erase", icon: Trash2 },
] as const;

export default function PrivacyRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t("settings.privacy.title")} />}>
      <ScrollContent>
        <View className="items-center gap-3 pb-2">
          <IconTile icon={Lock} size="large" />
          <Text role="heading" variant="section" className="text-center">
            {t("settings.privacy.headline")}
          </Text>
        </View>
        <ListCard>
          {TOPICS.map(({ key, icon }) => (
            <ListRow
              key={key}
              title={t(`settings.privacy.${key}.title`)}
              subtitle={t(`settings.privacy.${key}.message`)}
              leading={
                <View className="self-start pt-0.5">
                  <IconTile icon={icon} size="small" />
                </View>
              }
              isMultiline
            />
          ))}
        </ListCard>
        <AppVersion />
      </ScrollContent>
    </Screen>
  );
}
