import type { ReactElement } from "react";

import { BookDetail } from "@/features/book/BookDetail";
import { useBookContents } from "@/features/book/useBookContents";
import { DetailScreen } from "@/features/shell/DetailScreen";
import type { ScreenProps } from "@/navigation/types";

export function BookDetailScreen({ route }: ScreenProps<"BookDetail">): ReactElement {
  const query = useBookContents(route.params.bookId);
  return (
    <DetailScreen query={query}>{(contents) => <BookDetail contents={contents} />}</DetailScreen>
  );
}
