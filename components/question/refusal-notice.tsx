import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { MAX_ANSWER_LENGTH } from "@/constants/limits";
import type { TypedRefusal } from "@/lib/study/command-match";

/** Explains the refusals that take more than a toast to read. */
export function RefusalNotice({
  refusal,
}: {
  refusal: TypedRefusal | null;
}): ReactElement | null {
  const { t } = useTranslation();
  if (refusal === null || refusal === "empty") return null;
  return (
    <Notice
      tone="warning"
      message={t(`drill.refusal.${refusal}`, { limit: MAX_ANSWER_LENGTH })}
    />
  );
}
