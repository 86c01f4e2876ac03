export interface SharedFile {
  name: string;
  type: string;
  content: string;
  encoding: 'utf8' | 'base64';
}
