import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Text, type Tone } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { useHasLargeText } from "@/hooks/use-theme";
import { playSelectionHaptic } from "@/lib/haptics";
import type { ReviewGroup, ReviewItem } from "@/lib/import/review-groups";

const MAIN_GROUPS: ReviewGroup[] = ["new", "duplicates", "errors"];
/** Shown only when they have rows. */
const OPTIONAL_GROUPS: ReviewGroup[] = ["likelyDuplicates", "skipped"];

/** From this count on, the figures are smaller so that three tiles fit a narrow phone. */
const LONG_COUNT = 1000;

const COUNT_TONES: Record<ReviewGroup, Tone> = {
  new: "accent",
  duplicates: "foreground",
  errors: "warning",
  likelyDuplicates: "warning",
  skipped: "foreground",
};

type GroupTabProps = {
  group: ReviewGroup;
  count: number;
  isDense: boolean;
  isSelected: boolean;
  onSelect: () => void;
};

function GroupTab(props: GroupTabProps): ReactNode {
  const { group, count, isDense, isSelected, onSelect } = props;
  const { t } = useTranslation();
  const countText = useFormatters().formatNumber(count);
  const isCompact = useHasLargeText() || OPTIONAL_GROUPS.includes(group);
  const tileVariant = isDense ? "section" : "title";
  const label = t(`import.review.groups.${group}`, { count });
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={`${countText} ${label}`}
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
      className={cx(
        "grow border bg-card px-3 active:opacity-70",
        isCompact
          ? "min-h-11 flex-row items-center gap-2 rounded-button py-2"
          : "min-w-[30%] rounded-card py-3",
        isSelected ? "border-primary" : "border-border",
      )}
    >
      <Text
        variant={isCompact ? "amount" : tileVariant}
        tone={count > 0 ? COUNT_TONES[group] : "mutedForeground"}
      >
        {countText}
      </Text>
      <Text variant="caption" tone={isSelected ? "foreground" : "mutedForeground"}>
        {label}
      </Text>
    </Pressable>
  );
}

type GroupTabsProps = {
  itemsByGroup: Record<ReviewGroup, ReviewItem[]>;
  selectedGroup: ReviewGroup;
  onSelect: (group: ReviewGroup) => void;
};

/** The counts of Review. Each one opens its rows. */
export function GroupTabs({ itemsByGroup, selectedGroup, onSelect }: GroupTabsProps): ReactNode {
  const optionalGroups = OPTIONAL_GROUPS.filter((group) => itemsByGroup[group].length > 0);
  const hasLongCount = MAIN_GROUPS.some((group) => itemsByGroup[group].length >= LONG_COUNT);
  return (
    <View role="tablist" className="flex-row flex-wrap gap-2">
      {[...MAIN_GROUPS, ...optionalGroups].map((group) => (
        <GroupTab
          key={group}
          group={group}
          count={itemsByGroup[group].length}
          isDense={hasLongCount}
          isSelected={group === selectedGroup}
          onSelect={() => onSelect(group)}
        />
      ))}
    </View>
  );
}
