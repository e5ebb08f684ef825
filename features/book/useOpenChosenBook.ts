import { StackActions } from "@react-navigation/native";

import { useRootNavigation } from "@/features/shell/useRootNavigation";
import type { BookSelectorRoute } from "@/navigation/types";

/** Returns the function that ends Book Search: in the editor that began it, or in Book Detail. */
export function useOpenChosenBook(
  returnRoute: BookSelectorRoute | undefined,
): (bookId: string) => void {
  const navigation = useRootNavigation();
  return (bookId) => {
    if (returnRoute) {
      navigation.dispatch(StackActions.popTo(returnRoute, { newBookId: bookId }, { merge: true }));
    } else {
      navigation.popToTop();
      navigation.navigate("BookDetail", { bookId });
    }
  };
}
