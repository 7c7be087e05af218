export interface TextSharing {
  /** Opens the system's share sheet with `text` as a message. It also resolves when the user cancels. */
  shareText(text: string): Promise<void>;
}
