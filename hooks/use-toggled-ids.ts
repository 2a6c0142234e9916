import { useState } from "react";

/** A set of ids, such as expanded rows or checked topics, and the function that toggles one. */
export function useToggledIds(): [ids: string[], toggleId: (id: string) => void] {
  const [ids, setIds] = useState<string[]>([]);

  function toggleId(id: string): void {
    setIds((current) =>
      current.includes(id) ? current.filter((other) => other !== id) : [...current, id],
    );
  }

  return [ids, toggleId];
}
