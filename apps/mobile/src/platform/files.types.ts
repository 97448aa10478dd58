export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Files {
  /** Hands a file to the user: through the share sheet on a phone, and as a download on the web. */
  save: (file: TextFile) => Promise<void>;
  /** Lends `read` a file that the user picks. Null if they pick none. */
  pick: <Result>(read: (file: Pick<Blob, 'size' | 'text'>) => Promise<Result>) => Promise<Result | null>;
  /** Deletes every copy of a photo or a file that the app has made. */
  clear: () => void;
}
