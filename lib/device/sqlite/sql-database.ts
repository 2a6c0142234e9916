/** The part of expo-sqlite's database that the store uses. */
export interface SqlDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getFirstAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row | null>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export type SqlValue = string | number | null;
