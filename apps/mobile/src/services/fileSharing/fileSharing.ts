export interface SharedFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
}

export interface FileSharing {
  /** Opens the system's share sheet for `file`. It also resolves when the user cancels. */
  share(file: SharedFile): Promise<void>;
  /** Removes the copies that sharing left on the phone. */
  deleteSharedFiles(): Promise<void>;
}
