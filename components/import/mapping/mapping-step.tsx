import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollContent } from "@/components/ui/screen";
import { useParsedStatement } from "@/hooks/use-import-mapping";
import { hasRequiredColumns } from "@/lib/statement/column-mapping";
import { previewRows } from "@/lib/statement/parse-rows";
import type { ParsedStatement } from "@/lib/statement/parsed-statement";
import { CurrencyNotice } from "../currency-notice";
import { WizardButton } from "../wizard-button";
import { WizardScreen } from "../wizard-screen";
import type { MappingFieldProps } from "./format-fields";
import { MappingFields } from "./mapping-fields";
import { MappingPreview } from "./mapping-preview";
import { MappingQuestionView } from "./mapping-question";
import { MappingStatus } from "./mapping-status";

const PREVIEW_ROW_COUNT = 10;

type MappingStepProps = MappingFieldProps & {
  onContinue: (statement: ParsedStatement | undefined) => void;
};

export function MappingStep({ mapped, actions, onContinue }: MappingStepProps): ReactNode {
  const { t } = useTranslation();
  const { table, mapping, account, questions } = mapped;
  const statement = useParsedStatement(mapped);
  const preview = previewRows(table, mapping, account.currency, PREVIEW_ROW_COUNT);
  const footer = (
    <WizardButton
      label={t("import.mapping.confirm")}
      isDisabled={!hasRequiredColumns(mapping)}
      onPress={() => onContinue(statement)}
    />
  );
  return (
    <WizardScreen footer={footer}>
      <ScrollContent>
        <CurrencyNotice statement={statement ?? preview} account={account} />
        {questions.map((question) => (
          <MappingQuestionView
            key={question.kind}
            question={question}
            mapping={mapping}
            onAnswer={actions.applyPatch}
          />
        ))}
        <MappingStatus mapped={mapped} statement={statement} />
        <MappingFields mapped={mapped} actions={actions} />
        <MappingPreview preview={preview} />
      </ScrollContent>
    </WizardScreen>
  );
}
