import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { showToast } from "@/lib/toast";
import { saveBookmark } from "@/store/slices/progressSlice";

export function BookmarkButton({ questionId }: { questionId: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isBookmarked = useAppSelector((state) =>
    state.progress.bookmarks.has(questionId),
  );
  return (
    <IconButton
      icon={isBookmarked ? "bookmark" : "bookmark-outline"}
      label={t("session.bookmark")}
      isChecked={isBookmarked}
      onPress={() =>
        dispatch(saveBookmark(questionId, !isBookmarked)).catch(() =>
          showToast(t("common.saveFailed")),
        )
      }
    />
  );
}
