export type PurchaseOutcome =
  "purchased" | "already-owned" | "pending" | "cancelled" | "unavailable";
export type RestoreOutcome =
  "restored" | "nothing-to-restore" | "pending" | "cancelled" | "unavailable";

/** The one-time Premium unlock. No method rejects. */
export interface Billing {
  /** The store's own formatted price, or null when the store is unreachable. */
  getPrice(): Promise<string | null>;
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  /** False only on a definite answer from a reachable store; null when unknown. */
  isEntitled(): Promise<boolean | null>;
  /** Whether a purchase is waiting for a payment or an approval. */
  hasPendingPurchase(): Promise<boolean>;
  /** Reports late approvals, refunds and purchases made elsewhere. Returns the unsubscriber. */
  addChangeListener(listener: () => void): () => void;
}
