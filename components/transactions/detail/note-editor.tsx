import { useForm, useStore } from "@tanstack/react-form";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { z } from "zod";
import { EditSheet } from "@/components/ui/edit-sheet";
import { TextField } from "@/components/ui/text-field";
import { useSaveNote } from "@/hooks/use-transaction";
import type { Transaction } from "@/lib/db/schema/transactions";

const MAX_NOTE_LENGTH = 500;
const FIELD_HEIGHTS = { minHeight: 96, maxHeight: 140 };

const noteSchema = z.object({ note: z.string().trim().max(MAX_NOTE_LENGTH) });

type NoteEditorProps = { transaction: Transaction; onClose: () => void };

export function NoteEditor({ transaction, onClose }: NoteEditorProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: saveNote, status } = useSaveNote(onClose);
  const inputRef = useRef<TextInput>(null);
  const form = useForm({
    defaultValues: { note: transaction.note ?? "" },
    validators: { onChange: noteSchema },
    onSubmit: ({ value }) => saveNote({ id: transaction.id, note: value.note }),
  });
  const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);
  const tooLongMessage = t("transactions.note.tooLong", { max: MAX_NOTE_LENGTH });
  return (
    <EditSheet
      title={t("transactions.note.title")}
      hasChanges={hasChanges}
      saveStatus={status}
      onSave={() => form.handleSubmit()}
      onOpen={() => inputRef.current?.focus()}
      onClose={onClose}
    >
      <form.Field name="note">
        {(field) => (
          <TextField
            ref={inputRef}
            multiline
            label={t("transactions.note.label")}
            value={field.state.value}
            onChangeText={field.handleChange}
            errorMessage={field.state.meta.isValid ? undefined : tooLongMessage}
            contentStyle={FIELD_HEIGHTS}
          />
        )}
      </form.Field>
    </EditSheet>
  );
}
