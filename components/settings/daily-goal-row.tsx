import { useState } from "react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { TextField } from "@/components/ui/text-field";
import { MAX_DAILY_GOAL, MIN_DAILY_GOAL } from "@/constants/limits";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { parseDailyGoal } from "@/lib/study/daily-goal";
import { updateSettings } from "@/store/slices/settingsSlice";

export function DailyGoalRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goal = useAppSelector((state) => state.settings.dailyGoal);
  const [draft, setDraft] = useState<string | null>(null);
  const [isInvalid, setIsInvalid] = useState(false);

  function commitDraft(): void {
    if (draft === null) return;
    const dailyGoal = parseDailyGoal(draft);
    if (dailyGoal !== null) dispatch(updateSettings({ dailyGoal }));
    setIsInvalid(dailyGoal === null);
    setDraft(null);
  }

  return (
    <View>
      <ListRow
        icon="trophy"
        title={t("settings.dailyGoal")}
        caption={t("settings.dailyGoalCaption")}
        trailing={
          <TextField
            label={t("settings.dailyGoal")}
            value={draft ?? String(goal)}
            onChangeText={setDraft}
            onBlur={commitDraft}
            onSubmitEditing={commitDraft}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            className="w-20 text-center font-bold"
          />
        }
      />
      {isInvalid && (
        <View className="px-4 pb-3.5">
          <Notice
            tone="destructive"
            message={t("settings.dailyGoalInvalid", {
              min: MIN_DAILY_GOAL,
              max: MAX_DAILY_GOAL,
              goal,
            })}
          />
        </View>
      )}
    </View>
  );
}
