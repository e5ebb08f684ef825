import type { ReactElement } from "react";

import { DetailScreen } from "@/features/shell/DetailScreen";
import { CopyrightBanner } from "@/features/source/CopyrightBanner";
import { SourceDetail } from "@/features/source/SourceDetail";
import { useSourceContents } from "@/features/source/useSourceContents";
import type { ScreenProps } from "@/navigation/types";

export function SourceDetailScreen({ route }: ScreenProps<"SourceDetail">): ReactElement {
  const { sourceId, copyrightNotice } = route.params;
  const query = useSourceContents(sourceId);
  return (
    <DetailScreen query={query}>
      {(contents) => (
        <SourceDetail contents={contents} notice={<CopyrightBanner notice={copyrightNotice} />} />
      )}
    </DetailScreen>
  );
}
