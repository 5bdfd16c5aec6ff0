import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { isPatchApplied, type MappingPatch } from "@/lib/import/correct-mapping";
import type { ColumnMapping } from "@/lib/statement/column-mapping";
import type { MappingQuestion } from "@/lib/statement/mapping-question";

const NO_BREAK_SPACE = "\u00a0";

type AnswerProps = { mapping: ColumnMapping; onAnswer: (patch: MappingPatch) => void };

type QuestionCardProps = AnswerProps & {
  text: string;
  example: { lineNumber: number; description: string };
  answers: { label: string; mappingPatch: MappingPatch }[];
};

function QuestionCard({ text, example, answers, mapping, onAnswer }: QuestionCardProps): ReactNode {
  const { t } = useTranslation();
  const { lineNumber, description } = example;
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text variant="button">{text}</Text>
        <Text variant="caption" tone="mutedForeground" numberOfLines={2}>
          {t("import.mapping.questions.example", {
            lineNumber,
            description: description || t("import.noDescription"),
          })}
        </Text>
      </View>
      <SegmentedControl
        label={text}
        options={answers.map(({ label }, index) => ({ value: index, label }))}
        value={answers.findIndex(({ mappingPatch }) => isPatchApplied(mapping, mappingPatch))}
        onChange={(index) => onAnswer(answers[index]?.mappingPatch ?? {})}
      />
    </Card>
  );
}

/** Asks, about a real row, something that the file does not settle. */
export function MappingQuestionView(props: AnswerProps & { question: MappingQuestion }): ReactNode {
  const { question, ...answerProps } = props;
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();

  if (question.kind === "columns") {
    const names = question.unsettledRoles.map((role) =>
      t(`import.mapping.questions.roles.${role}`),
    );
    return (
      <Banner
        icon={CircleQuestionMark}
        tone="warning"
        message={t("import.mapping.questions.columns")}
        detail={t("import.mapping.questions.columnsDetail", { names: names.join(", ") })}
      />
    );
  }

  if (question.kind === "sign") {
    const { example } = question;
    const amount = formatMoney(example.magnitudeMinor, example.currency);
    const text = t("import.mapping.questions.sign", { amount });
    const answers = question.answers.map(({ direction, mappingPatch }) => ({
      label: t(`import.mapping.questions.${direction}`),
      mappingPatch,
    }));
    return <QuestionCard {...answerProps} text={text} example={example} answers={answers} />;
  }

  // Two-digit years can leave the year open too, and then the answers have to show it.
  const years = new Set(question.answers.map(({ date }) => date.slice(0, 4)));
  const answers = question.answers.map(({ date, mappingPatch }) => ({
    label: formatDate(date, years.size > 1 ? "medium" : "dayMonth"),
    mappingPatch,
  }));
  const labels = answers.map(({ label }) => label.replaceAll(" ", NO_BREAK_SPACE));
  const text = t("import.mapping.questions.dateOrder", {
    dateText: question.example.dateText,
    firstDates: labels.slice(0, -1).join(", "),
    lastDate: labels.at(-1),
  });
  return <QuestionCard {...answerProps} text={text} example={question.example} answers={answers} />;
}
