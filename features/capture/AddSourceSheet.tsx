import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BusyOverlay } from "@/components/shared/BusyOverlay";
import { IconTile } from "@/components/shared/IconTile";
import { ListRow } from "@/components/shared/ListRow";
import { Overlay } from "@/components/shared/Overlay";
import { Sheet } from "@/components/shared/Sheet";
import { SheetBody } from "@/components/shared/SheetBody";
import { DRAFT_KINDS, type DraftKind } from "@/domain/source/types";
import type { Library } from "@/features/library/types";
import { useLibraryMutation } from "@/features/library/useLibraryMutation";
import { useRootNavigation } from "@/features/shell/useRootNavigation";

import { createPhotoDraft, createTypedDraft } from "./draftOperations";
import { resolveStoredDraft } from "./resolveStoredDraft";
import { usePickPhoto } from "./usePickPhoto";

const KIND_ICONS = {
  camera: "camera-outline",
  photo: "image-outline",
  typed: "create-outline",
} as const;

interface AddSourceSheetProps {
  isVisible: boolean;
  /** Defaults to the book that was used last. */
  bookId?: string;
  onClose: () => void;
}

export function AddSourceSheet({ isVisible, bookId, onClose }: AddSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const pickPhoto = usePickPhoto();

  function openEditor(): void {
    navigation.navigate("SourceEditor", {});
  }

  const storePhotoMutation = useLibraryMutation(createPhotoDraft, {
    onSuccess: openEditor,
    errorMessage: t("capture.photoError"),
    refreshesQueries: false,
  });

  async function startSource(library: Library, kind: DraftKind): Promise<void> {
    onClose();
    const storedDraft = await resolveStoredDraft(library, t);
    if (storedDraft === "resume") openEditor();
    if (storedDraft !== "none") return;

    if (kind === "camera") {
      navigation.navigate("Capture", { purpose: "newSource", bookId });
    } else if (kind === "photo") {
      const photoUri = await pickPhoto();
      if (photoUri) await storePhotoMutation.run({ kind, photoUri, bookId });
    } else {
      await createTypedDraft(library, { bookId });
      openEditor();
    }
  }

  const startMutation = useLibraryMutation(startSource, { refreshesQueries: false });

  return (
    <>
      <Sheet isVisible={isVisible} onDismiss={onClose}>
        <SheetBody>
          {DRAFT_KINDS.map((kind) => (
            <ListRow
              key={kind}
              title={t(`capture.addSheet.${kind}.title`)}
              subtitle={t(`capture.addSheet.${kind}.subtitle`)}
              leading={<IconTile icon={KIND_ICONS[kind]} size={48} />}
              hasChevron={false}
              hasDivider={false}
              onPress={() => startMutation.run(kind)}
            />
          ))}
        </SheetBody>
      </Sheet>
      {storePhotoMutation.isRunning && (
        <Overlay>
          <BusyOverlay label={t("capture.processing")} />
        </Overlay>
      )}
    </>
  );
}
