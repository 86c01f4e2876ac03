export interface SharedFile {
  name: string;
  type: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface PickedText {
  /** In bytes, or 0 if that is not known. */
  size: number;
  read(): Promise<string>;
}
