export interface TimePicker {
  /**
   * Opens the system's time dialog. Times are minutes after midnight. Resolves with `null` when
   * the user cancels. Android only.
   */
  pickTime(initialMinute: number): Promise<number | null>;
}
