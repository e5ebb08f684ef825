import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SectionHeading } from "@/components/shared/SectionHeading";
import { SegmentedControl } from "@/components/shared/SegmentedControl";
import { APPEARANCES, LANGUAGE_PREFERENCES } from "@/domain/settings/types";
import { useSettings } from "@/features/library/LibraryContext";
import { saveSettings } from "@/features/library/saveSettings";
import { useLibraryMutation } from "@/features/library/useLibraryMutation";

export function PreferenceSections(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const settingsMutation = useLibraryMutation(saveSettings);
  return (
    <>
      <SectionHeading title={t("settings.appearance.title")} />
      <SegmentedControl
        values={APPEARANCES}
        selectedValue={settings.appearance}
        getLabel={(appearance) => t(`settings.appearance.${appearance}`)}
        onSelect={(appearance) => settingsMutation.run({ appearance })}
      />
      <SectionHeading title={t("settings.language.title")} />
      <SegmentedControl
        values={LANGUAGE_PREFERENCES}
        selectedValue={settings.language}
        getLabel={(language) => t(`settings.language.${language}`)}
        onSelect={(language) => settingsMutation.run({ language })}
      />
    </>
  );
}
