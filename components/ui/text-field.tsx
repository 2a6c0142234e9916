import type { ReactElement } from "react";
import { TextInput, View } from "react-native";
import type { TextInputProps } from "react-native";
import { useTranslation } from "react-i18next";

import { usePalette } from "@/hooks/use-palette";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function TextField({
  label,
  className = "px-3",
  ...props
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}

      cursorColor={palette.primary}
      className={`min-h-12 rounded-xl border border-outline bg-card py-2 text-input text-foreground placeholder:text-muted-foreground web:placeholder-shown:text-foreground ${className}`}
      {...props}
    />
  );
}

export function SearchField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="justify-center">
      <TextField
        role="searchbox"
        returnKeyType="search"
        placeholder={props.label}
        className="px-11"
        {...props}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon name="search" tone="muted-foreground" />
      </View>
      {props.value !== "" && (
        <Touchable
          aria-label={t("common.clear")}
          onPress={() => props.onChangeText("")}
          className="absolute right-0 items-center justify-center"
        >
          <Icon name="close-circle" tone="muted-foreground" />
        </Touchable>
      )}
    </View>
  );
}
