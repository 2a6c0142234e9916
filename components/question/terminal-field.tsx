import { useImperativeHandle, useRef, useState } from "react";
import type { ReactElement, Ref } from "react";
import { Platform, TextInput, useWindowDimensions, View } from "react-native";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/text";
import { UnbrokenCode } from "@/components/ui/unbroken-code";
import { COLUMN_WIDTH } from "@/constants/layout";
import { usePalette } from "@/hooks/use-palette";
import type { TypedQuestion } from "@/types/content";

// The keyboard types that leave quotes and dashes alone and offer no suggestions.
const KEYBOARD_TYPE = Platform.select({
  ios: "ascii-capable",
  android: "visible-password",
  default: "default",
} as const);

// Roboto Mono at the field's size, and the screen width that is not text.
const CHARACTER_WIDTH = 9.6;
const FIELD_MARGINS = 76;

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
  const { width, fontScale } = useWindowDimensions();
  const visibleLength =
    (Math.min(width, COLUMN_WIDTH) - FIELD_MARGINS) / (CHARACTER_WIDTH * fontScale);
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
    <View className="rounded-xl border border-outline bg-terminal pl-3">
      {/* Android's uncorrected keyboard needs a one-line field, so long text is repeated whole. */}
      {text.length > visibleLength && (
        <Text
          aria-hidden
          variant="listing"
          tone="terminal-foreground"
          numberOfLines={3}
          className="pr-3 pt-2"
        >
          <UnbrokenCode code={text} />
        </Text>
      )}
      <View className="flex-row items-center gap-2">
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
    </View>
  );
}
