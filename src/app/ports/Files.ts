export interface PickedFile {
  name: string;
  sizeBytes: number;
  text(): Promise<string>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface Files {
  /** Gives null when the member closes the picker. */
  pick(): Promise<PickedFile | null>;
  share(file: OutgoingFile): Promise<'shared' | 'cancelled'>;
}
