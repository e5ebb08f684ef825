import { isToday } from "date-fns/isToday";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/primitives/Button";
import { BottomBar } from "@/components/shared/BottomBar";
import { StatusView } from "@/components/shared/StatusView";
import type { PhraseItem } from "@/database/queries/phraseItems";
import { useLibraryMutation } from "@/features/library/useLibraryMutation";
import { useRootNavigation } from "@/features/shell/useRootNavigation";

import { ReviewCard } from "./ReviewCard";
import { markPhraseReviewed } from "./reviewOperations";
import { ReviewProgress } from "./ReviewProgress";

function listIdsReviewedToday(phrases: readonly PhraseItem[]): string[] {
  return phrases
    .filter(({ lastReviewedAt }) => lastReviewedAt !== null && isToday(lastReviewedAt))
    .map(({ id }) => id);
}

export function ReviewDeck({ phrases }: { phrases: readonly PhraseItem[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  // Ids, not an index, because the user can delete phrases in the middle of a review.
  const [reviewedIds, setReviewedIds] = useState(() => listIdsReviewedToday(phrases));
  const index = phrases.findIndex(({ id }) => !reviewedIds.includes(id));
  const phrase = phrases[index];
  const markReviewedMutation = useLibraryMutation(markPhraseReviewed, {
    onSuccess: () => phrase && setReviewedIds([...reviewedIds, phrase.id]),
    refreshesQueries: false,
  });

  if (!phrase) {
    return (
      <StatusView
        graphic="checkmark-done"
        title={t("review.finishedTitle")}
        message={t("review.finishedMessage")}
      >
        <Button label={t("common.done")} onPress={navigation.goBack} />
        <Button variant="text" label={t("review.readAgain")} onPress={() => setReviewedIds([])} />
      </StatusView>
    );
  }

  return (
    <>
      <ReviewProgress currentIndex={index} totalCount={phrases.length} />
      <ReviewCard key={phrase.id} phrase={phrase} />
      <BottomBar key={index} isRow>
        <Button
          variant="secondary"
          label={t("review.showInPage")}
          onPress={() => navigation.navigate("PhraseDetail", { phraseId: phrase.id })}
          style={styles.action}
        />
        <Button
          label={index === phrases.length - 1 ? t("review.finish") : t("review.next")}
          onPress={() => markReviewedMutation.run({ phraseId: phrase.id, now: Date.now() })}
          style={styles.action}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
