import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal } from "react-native";

import { REGIONS, type Region } from "@packages/domain/region/region";

import { AppText } from "../common/AppText";
import { BackHeader } from "../common/BackHeader";
import { LinkRow } from "../common/LinkRow";
import { PageFrame } from "../common/PageFrame";
import { RowGroup } from "../common/RowGroup";
import { TextField } from "../common/TextField";

function withoutAccents(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

type RegionSheetProps = { onChoose(region: Region): void; onClose(): void };

export function RegionSheet({ onChoose, onClose }: RegionSheetProps): ReactElement {
  const { t } = useTranslation("place");
  const [search, setSearch] = useState("");
  const words = withoutAccents(search).split(/[\s,]+/);
  const matches = REGIONS.filter(({ id, name }) =>
    words.every((word) => withoutAccents(`${name} ${id}`).includes(word)),
  );
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t("chooseRegion")}
      onRequestClose={onClose}
    >
      <PageFrame header={<BackHeader title={t("chooseRegion")} onBack={onClose} />}>
        <TextField
          label={t("searchRegions")}
          value={search}
          onChangeText={setSearch}
          inputMode="search"
        />
        {matches.length > 0 ? (
          <RowGroup>
            {matches.map((region) => (
              <LinkRow key={region.id} label={region.name} onPress={() => onChoose(region)} />
            ))}
          </RowGroup>
        ) : (
          <AppText tone="quiet">{t("noMatch", { count: REGIONS.length })}</AppText>
        )}
      </PageFrame>
    </Modal>
  );
}
