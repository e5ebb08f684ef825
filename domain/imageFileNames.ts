export function getPageImageFileName(sourceId: string, pageIndex: number): string {
  return pageIndex === 0 ? `${sourceId}.jpg` : `${sourceId}_${pageIndex + 1}.jpg`;
}

export function getThumbnailFileName(bookId: string): string {
  return `thumb_${bookId}.jpg`;
}
