export interface Sharing {
  /** Shows the system share sheet. */
  shareFile(uri: string, mime: string): Promise<void>;
  /** Offers the apps that can display the file. */
  openFile(uri: string, mime: string): Promise<void>;
}
