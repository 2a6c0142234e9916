import { useImperativeHandle, useRef, useState } from "react";
import type { ReactElement, Ref } from "react";
import { Platform, TextInput, View } from "react-native";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/text";
import { usePalette } from "@/hooks/use-palette";
import type { TypedQuestion } from "@/types/content";

// The keyboard types that leave quotes and dashes alone and offer no suggestions.
const KEYBOARD_TYPE = Platform.select({
  ios: "ascii-capable",
  android: "visible-password",
  default: "default",
} as const);

interface Selection {
  start: number;
  end: number;
}

export interface TerminalFieldHandle {
  getText(): string;
  insertText(text: string): void;
  focus(): void;
}

interface TerminalFieldProps {
  ref: Ref<TerminalFieldHandle>;
  answerForm: TypedQuestion["answerForm"];
  initialText?: string;
  autoFocus?: boolean;
  onChangeText?(text: string): void;
  onSubmit(): void;
}

/** Holds its own text, so that a keystroke redraws nothing else. */
export function TerminalField({
  ref,
  answerForm,
  initialText = "",
  autoFocus,
  onChangeText,
  onSubmit,
}: TerminalFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<Selection>({
    start: initialText.length,
    end: initialText.length,
  });
  const [text, setText] = useState(initialText);
  // Set only to place the cursor after an inserted symbol; otherwise the keyboard owns it.
  const [forcedSelection, setForcedSelection] = useState<Selection>();

  function updateText(nextText: string, nextSelection?: Selection): void {
    setText(nextText);
    setForcedSelection(nextSelection);
    onChangeText?.(nextText);
  }

  useImperativeHandle(ref, () => ({
    getText: () => text,
    focus: () => inputRef.current?.focus(),
    insertText(insertedText) {
      const { start, end } = selectionRef.current;
      const cursor = start + insertedText.length;
      selectionRef.current = { start: cursor, end: cursor };
      inputRef.current?.focus();
      updateText(
        text.slice(0, start) + insertedText + text.slice(end),
        selectionRef.current,
      );
    },
  }));

  return (
    <View className="flex-row items-center gap-2 rounded-xl border border-outline bg-terminal pl-3">
      {answerForm === "command" && (
        <Text aria-hidden variant="code" tone="terminal-prompt">
          $
        </Text>
      )}
      <TextInput
        ref={inputRef}
        aria-label={t(`drill.field.${answerForm}`)}
        placeholder={t(`drill.field.${answerForm}`)}
        // iOS tints its cursor with this; Android paints it opaque behind selected text.
        selectionColor={palette[Platform.OS === "ios" ? "terminal-prompt" : "outline"]}
        cursorColor={palette["terminal-prompt"]}
        value={text}
        selection={forcedSelection}
        onChangeText={(nextText) => updateText(nextText)}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
        onSubmitEditing={() => onSubmit()}
        autoFocus={autoFocus}
        keyboardType={KEYBOARD_TYPE}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        importantForAutofill="no"
        returnKeyType="go"
        submitBehavior="submit"
        // react-native-web reads this instead of `submitBehavior`.
        blurOnSubmit={false}
        className="min-h-12 min-w-0 flex-1 py-2 pr-3 font-mono text-input text-terminal-foreground placeholder:text-terminal-muted web:outline-none"
      />
    </View>
  );
}
