import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/primitives/AppText";
import { AnimatedRow } from "@/components/shared/AnimatedRow";
import { BottomInset } from "@/components/shared/BottomInset";
import { ImageRow } from "@/components/shared/ImageRow";
import { Skeleton } from "@/components/shared/Skeleton";
import { StatusView } from "@/components/shared/StatusView";
import { listPageSources, type SourceSummary } from "@/database/queries/sources";
import { QueryView } from "@/features/library/QueryView";
import { useLibraryQuery } from "@/features/library/useLibraryQuery";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { formatDate, formatPageLabel, joinMetadata } from "@/i18n/formatters";

import { PageThumbnail } from "./PageThumbnail";

function SourceRow({ source }: { source: SourceSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ImageRow
      image={<PageThumbnail imagePath={source.imagePaths[0]} width={56} />}
      onPress={() => navigation.navigate("SourceDetail", { sourceId: source.id })}
    >
      <AppText variant="smallReading" numberOfLines={2}>
        {source.textPrefix || t("sources.noText.title")}
      </AppText>
      <AppText variant="metadata" color="textTertiary" numberOfLines={1}>
        {joinMetadata(
          formatPageLabel(t, source.pageLabel),
          formatDate(t, source.createdAt, "short"),
          source.comment,
        )}
      </AppText>
    </ImageRow>
  );
}

export function UnlinkedSourceList(): ReactElement {
  const { t } = useTranslation();
  const sourcesQuery = useLibraryQuery(["unlinkedSources"], (handle) =>
    listPageSources(handle, null),
  );
  return (
    <QueryView query={sourcesQuery} skeleton={<Skeleton hasCovers />}>
      {(sources) =>
        sources.length === 0 ? (
          <StatusView
            graphic="documents-outline"
            title={t("sources.unlinked.emptyTitle")}
            message={t("sources.unlinked.emptyMessage")}
          />
        ) : (
          <FlashList
            data={sources}
            keyExtractor={(source) => source.id}
            ListFooterComponent={BottomInset}
            renderItem={({ item: source, index }) => (
              <AnimatedRow itemId={source.id} index={index}>
                <SourceRow source={source} />
              </AnimatedRow>
            )}
          />
        )
      }
    </QueryView>
  );
}
