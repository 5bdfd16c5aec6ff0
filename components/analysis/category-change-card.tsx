import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { CategoryTile } from "@/components/categories/category-tile";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useCategory } from "@/hooks/use-categories";
import { useFormatters } from "@/hooks/use-formatters";
import type { ChangedCategory } from "@/lib/analysis/category-breakdown";
import { ArrowText } from "./change-indicator";

type CategoryChangeCardProps = { entry: ChangedCategory; onPress: () => void };

export function CategoryChangeCard({ entry, onPress }: CategoryChangeCardProps): ReactNode {
  const { formatMoney } = useFormatters();
  const category = useCategory(entry.categoryId);
  return (
    <Pressable role="button" onPress={onPress} className="min-w-[45%] grow active:opacity-70">
      <Card className="grow">
        <CategoryTile category={category} size="small" />
        <View className="pt-3">
          <ArrowText
            variant="amount"
            change={entry.change}
            text={formatMoney(Math.abs(entry.change.deltaMinor))}
          />
        </View>
        <Text variant="caption" tone="mutedForeground" numberOfLines={1}>
          {category?.name}
        </Text>
      </Card>
    </Pressable>
  );
}
