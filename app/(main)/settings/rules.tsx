import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RuleRow } from "@/components/settings/rule-row";
import { SettingsList } from "@/components/settings/settings-list";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen, StackHeader } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import {
  type RuleWithCategory,
  useCategoryRules,
  useDeleteCategoryRule,
} from "@/hooks/use-category-rules";
import { foldText } from "@/lib/text/fold-text";
import { listSearchTerms } from "@/lib/text/search-index";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/route-error-boundary";

function searchRules(rules: RuleWithCategory[], searchText: string): RuleWithCategory[] {
  const terms = listSearchTerms(searchText);
  return rules.filter(({ rule, category }) => {
    const text = foldText(`${rule.pattern} ${category.name}`);
    return terms.every((term) => text.includes(term));
  });
}

export default function RulesRoute(): ReactNode {
  const { t } = useTranslation();
  const { data: rules, isError, refetch } = useCategoryRules();
  const { mutate: deleteRule } = useDeleteCategoryRule();
  const [searchText, setSearchText] = useState("");
  const hasRules = rules !== undefined && rules.length > 0;
  const emptyState = hasRules ? (
    <EmptyState
      icon={SearchX}
      title={t("settings.rules.noResultsTitle")}
      message={t("settings.rules.noResultsMessage")}
    />
  ) : (
    <EmptyState
      icon={WandSparkles}
      title={t("settings.rules.emptyTitle")}
      message={t("settings.rules.emptyMessage")}
      action={{
        label: t("settings.rules.openTransactions"),
        onPress: () => router.dismissTo("/transactions"),
      }}
    />
  );
  return (
    <Screen header={<StackHeader title={t("settings.rules.title")} />}>
      {hasRules && (
        <View className="px-5 pb-3">
          <SearchField
            placeholder={t("settings.rules.search")}
            value={searchText}
            onChange={setSearchText}
          />
        </View>
      )}
      <SettingsList
        query={{ data: rules && searchRules(rules, searchText), isError, refetch }}
        getKey={({ rule }) => rule.id}
        renderRow={(item) => <RuleRow {...item} onDelete={() => deleteRule(item.rule)} />}
        footnote={t("settings.rules.footnote")}
        emptyState={emptyState}
      />
    </Screen>
  );
}
