import type { ReactElement, ReactNode } from "react";
import { Modal, Pressable, ScrollView, View } from "react-native";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Confirmation } from "@/hooks/use-confirm";
import { useDoubleTapGuard } from "@/hooks/use-double-tap-guard";
import { Button } from "./button";
import { Text } from "./text";

interface ConfirmSheetProps extends Confirmation {
  onClose(isConfirmed: boolean): void;
  /** Further buttons, shown between the two. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isGuarding = useDoubleTapGuard(true);
  const handleCancel = (): void => onClose(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={handleCancel}
    >
      <View
        className="flex-1 flex-col-reverse bg-scrim"
        style={{ paddingTop: insets.top }}
      >
        <View
          className="w-full max-w-column shrink self-center rounded-t-3xl bg-card"
          style={{ paddingBottom: insets.bottom }}
        >
          <ScrollView contentContainerClassName="gap-3 p-5">
            <Text variant="cardTitle" headingLevel={2}>
              {title}
            </Text>
            <Text tone="muted-foreground" className="mb-2">
              {message}
            </Text>
            {/* Reversed, so that keyboard focus starts on Cancel. */}
            <View className="flex-col-reverse gap-3">
              <Button
                label={t("common.cancel")}
                variant="neutral"
                guardsDoubleTap
                onPress={handleCancel}
              />
              {children}
              <Button
                label={confirmLabel}
                variant={isDestructive ? "destructive" : "primary"}
                guardsDoubleTap
                onPress={() => onClose(true)}
              />
            </View>
          </ScrollView>
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={isGuarding}
          onPress={handleCancel}
          className="flex-1"
        />
      </View>
    </Modal>
  );
}
