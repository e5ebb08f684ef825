import type { ComponentProps, ReactElement } from "react";

import { AppText } from "@/components/primitives/AppText";
import { ImageRow } from "@/components/shared/ImageRow";

import { BookCover } from "./BookCover";

interface BookRowProps {
  book: ComponentProps<typeof BookCover>["book"];
  author: string | null;
  detail: string | undefined;
  onPress: () => void;
}

export function BookRow({ book, author, detail, onPress }: BookRowProps): ReactElement {
  return (
    <ImageRow image={<BookCover book={book} width={56} />} onPress={onPress}>
      <AppText variant="bookTitle" numberOfLines={2}>
        {book.title}
      </AppText>
      {Boolean(author) && (
        <AppText variant="smallBody" color="textSecondary" numberOfLines={1}>
          {author}
        </AppText>
      )}
      {Boolean(detail) && (
        <AppText variant="metadata" color="textTertiary" numberOfLines={1}>
          {detail}
        </AppText>
      )}
    </ImageRow>
  );
}
