import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Button } from "@/components/primitives/Button";
import { BottomBar } from "@/components/shared/BottomBar";
import { NoticeBanner } from "@/components/shared/NoticeBanner";
import { SectionHeading } from "@/components/shared/SectionHeading";
import type { PhraseItem } from "@/database/queries/phraseItems";
import type { Source } from "@/database/types";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { readingColumn, spacing } from "@/theme";
import { useTransitionDuration } from "@/theme/motion";

import { PhraseDetailHeader } from "./PhraseDetailHeader";
import { PhraseEditSheet, type PhraseField } from "./PhraseEditSheet";
import { PhraseSummary } from "./PhraseSummary";
import { SourceContext } from "./SourceContext";

interface PhraseDetailProps {
  phrase: PhraseItem;
  source: Source;
}

export function PhraseDetail({ phrase, source }: PhraseDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [editedField, setEditedField] = useState<PhraseField | null>(null);
  const { id: sourceId, imagePaths } = source;
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const isAnimated = useTransitionDuration() > 0;

  /** A long phrase or a small phone puts the source text below the edge of the screen. */
  function scrollToSourceOnce(): void {
    const hasContext = source.text !== phrase.text;
    if (hasContext && !hasScrolledRef.current)
      scrollRef.current?.scrollToEnd({ animated: isAnimated });
    hasScrolledRef.current = true;
  }

  const reselectAction = {
    label: t("phrases.detail.selectAgain"),
    onPress: (): void =>
      navigation.navigate("SelectPhrases", { sourceId, reselectedPhraseId: phrase.id }),
  };

  return (
    <>
      <PhraseDetailHeader phrase={phrase} onEditText={() => setEditedField("text")} />
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={scrollToSourceOnce}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <PhraseSummary phrase={phrase} onEdit={setEditedField} />
        <SectionHeading
          icon="document-text-outline"
          title={
            source.kind === "imported"
              ? t("phrases.detail.asImported")
              : t("phrases.detail.onThePage")
          }
        />
        {!phrase.rangeValid && (
          <NoticeBanner
            tone="warning"
            message={t("phrases.detail.passageChanged")}
            actions={[reselectAction]}
            style={styles.notice}
          />
        )}
        <SourceContext text={source.text} range={phrase.rangeValid ? phrase : null} />
      </ScrollView>
      <BottomBar isRow>
        {imagePaths.length > 0 && (
          <Button
            variant="secondary"
            isCompact
            icon="image-outline"
            label={t("phrases.detail.viewImage")}
            onPress={() => navigation.navigate("ImageViewer", { imagePaths })}
            style={styles.action}
          />
        )}
        <Button
          variant="secondary"
          isCompact
          icon="reader-outline"
          label={t("phrases.detail.openPage")}
          onPress={() => navigation.navigate("SourceDetail", { sourceId })}
          style={styles.action}
        />
      </BottomBar>
      <PhraseEditSheet phrase={phrase} field={editedField} onClose={() => setEditedField(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...readingColumn, flexGrow: 1, paddingTop: spacing.xl },
  notice: { marginBottom: spacing.md },
  action: { flexGrow: 1 },
});
