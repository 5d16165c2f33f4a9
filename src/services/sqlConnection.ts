export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app calls. */
export type SqlConnection = {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
  closeAsync(): Promise<void>;
};
