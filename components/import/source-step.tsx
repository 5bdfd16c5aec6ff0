import type { LucideIcon } from "lucide-react-native";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import ScanText from "lucide-react-native/icons/scan-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListCard } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { ScrollContent } from "@/components/ui/screen";
import { GroupLabel } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { WizardScreen } from "./wizard-screen";

const GUIDE_STEPS = ["open", "find", "choose"] as const;

type SourceCardProps = { icon: LucideIcon; title: string; subtitle: string; onPress: () => void };

function SourceCard({ icon, ...rowProps }: SourceCardProps): ReactNode {
  return (
    <ListCard>
      <ListRow
        {...rowProps}
        leading={<IconTile icon={icon} />}
        isMultiline
        hasChevron
        className="min-h-[76px]"
      />
    </ListCard>
  );
}

function GuideNumber({ number }: { number: number }): ReactNode {
  return (
    <View className="h-6 w-6 items-center justify-center rounded-full bg-muted">
      <Text variant="micro" allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}

type SourceStepProps = { onPickFile: () => void; onPickScreenshot: () => void };

export function SourceStep({ onPickFile, onPickScreenshot }: SourceStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <WizardScreen>
      <ScrollContent>
        <Text role="heading" variant="title" className="pt-2 pb-1">
          {t("import.source.title")}
        </Text>
        <SourceCard
          icon={FileSpreadsheet}
          title={t("import.source.file")}
          subtitle={t("import.source.fileHint")}
          onPress={onPickFile}
        />
        <SourceCard
          icon={ScanText}
          title={t("import.source.screenshot")}
          subtitle={t("import.source.screenshotHint")}
          onPress={onPickScreenshot}
        />
        <GroupLabel title={t("import.source.guideTitle")} />
        <ListCard>
          {GUIDE_STEPS.map((guideStep, index) => (
            <ListRow
              key={guideStep}
              leading={<GuideNumber number={index + 1} />}
              title={t(`import.source.guide.${guideStep}`)}
              isMultiline
            />
          ))}
        </ListCard>
        <Text variant="caption" tone="mutedForeground" className="px-1">
          {t("import.source.overlapHint")}
        </Text>
      </ScrollContent>
    </WizardScreen>
  );
}
