export interface BookHit {
  externalId: string;
  title: string;
  authors: string[];
  publisher?: string;
  thumbnailUrl?: string;
}
