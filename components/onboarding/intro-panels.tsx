import { cx } from "class-variance-authority";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from "react-native";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useBackHandler } from "@/hooks/use-back-handler";
import { usePalette } from "@/hooks/use-theme";
import { LogoMark } from "./logo-mark";
import { PrivacyIllustration } from "./privacy-illustration";
import { RecurringIllustration } from "./recurring-illustration";
import { SpendingIllustration } from "./spending-illustration";

const PANELS = [
  { name: "spending", Illustration: SpendingIllustration },
  { name: "recurring", Illustration: RecurringIllustration },
  { name: "privacy", Illustration: PrivacyIllustration },
] as const;

/** Below this window height the text is smaller, to leave room for the illustration. */
const COMPACT_HEIGHT = 700;
/** How near, in points, a scroll offset must be to a panel to count as resting on it. */
const REST_TOLERANCE = 2;

function IntroHeader({ onSkip }: { onSkip: () => void }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="flex-row items-center gap-2 pt-3 pr-2 pl-5">
      <LogoMark size={26} color={palette.accent} />
      <Text variant="button" className="flex-1">
        {t("common.appName")}
      </Text>
      <Pressable
        role="button"
        onPress={onSkip}
        className="min-h-11 justify-center px-3 active:opacity-60"
      >
        <Text variant="rowTitle" tone="mutedForeground">
          {t("onboarding.skip")}
        </Text>
      </Pressable>
    </View>
  );
}

function Panel({
  panel,
  isCurrent,
}: {
  panel: (typeof PANELS)[number];
  isCurrent: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isCompact = height < COMPACT_HEIGHT;
  return (
    <View aria-hidden={!isCurrent} className="grow" style={{ width }}>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow gap-3 px-5 py-3">
        <panel.Illustration />
        <Text role="heading" variant={isCompact ? "title" : "display"} className="max-w-72 pt-1">
          {t(`onboarding.panels.${panel.name}.title`)}
        </Text>
        <Text variant={isCompact ? "body" : "paragraph"} tone="mutedForeground">
          {t(`onboarding.panels.${panel.name}.message`)}
        </Text>
      </ScrollView>
    </View>
  );
}

function PageDots({ currentIndex }: { currentIndex: number }): ReactNode {
  const { t } = useTranslation();
  const label = t("onboarding.panelPosition", { position: currentIndex + 1, total: PANELS.length });
  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-1.5 pb-3">
      {PANELS.map(({ name }, index) => (
        <View
          key={name}
          className={cx(
            "h-2 rounded-full",
            index === currentIndex ? "w-6 bg-primary" : "w-2 bg-chart-inactive",
          )}
        />
      ))}
    </View>
  );
}

/** The three panels of the first launch. `onFinish` follows the last one, or Skip. */
export function IntroPanels({ onFinish }: { onFinish: () => void }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const pagerRef = useRef<ScrollView>(null);
  const [currentIndex, setCurrentIndex] = useState(0);

  function showPanel(index: number): void {
    setCurrentIndex(index);
    pagerRef.current?.scrollTo({ x: index * width });
  }

  function handleScroll({
    nativeEvent: { contentOffset },
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(contentOffset.x / width);
    if (Math.abs(contentOffset.x - index * width) < REST_TOLERANCE) setCurrentIndex(index);
  }
  useBackHandler(() => showPanel(currentIndex - 1), currentIndex > 0);

  const isLastPanel = currentIndex === PANELS.length - 1;
  const footer = (
    <>
      <PageDots currentIndex={currentIndex} />
      <Button
        label={t("onboarding.continue")}
        onPress={isLastPanel ? onFinish : () => showPanel(currentIndex + 1)}
      />
    </>
  );
  return (
    <Screen header={<IntroHeader onSkip={onFinish} />} footer={footer}>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        {PANELS.map((panel, index) => (
          <Panel key={panel.name} panel={panel} isCurrent={index === currentIndex} />
        ))}
      </ScrollView>
    </Screen>
  );
}
