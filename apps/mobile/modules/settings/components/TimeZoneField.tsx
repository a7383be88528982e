import { getCalendars } from "expo-localization";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Empty, SearchBox, Sheet, Tick } from "@/common/components";
import { PickerBox } from "@/common/forms";
import { findTimeZones, type ZoneChoice } from "../services/timeZones";

interface Props {
  value: string;
  onChange(zone: string): void;
}

export function TimeZoneField({ value, onChange, error }: Props & { error?: string }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const pick = (zone: string): void => {
    onChange(zone);
    setOpen(false);
  };
  return (
    <>
      <PickerBox
        label={t("settings.timeZone")}
        hint={t("settings.timeZoneHint")}
        value={value}
        error={error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t("settings.timeZone")} onClose={() => setOpen(false)}>
          <ZoneSearch value={value} onChange={pick} />
        </Sheet>
      )}
    </>
  );
}

function ZoneSearch({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const phoneZone = getCalendars()[0].timeZone;
  const suggested: ZoneChoice[] = [
    { name: value, place: t("settings.currentZone") },
    ...(phoneZone && phoneZone !== value ? [{ name: phoneZone, place: t("settings.phoneZone") }] : []),
  ];
  const choices = search.trim() ? findTimeZones(search) : suggested;
  return (
    <>
      <SearchBox placeholder={t("settings.searchZones")} onChange={setSearch} />
      {choices.map(({ name, place }) => (
        <Tick
          key={name}
          role="radio"
          label={name}
          hint={place}
          checked={name === value}
          onPress={() => onChange(name)}
        />
      ))}
      {choices.length === 0 && <Empty icon="globe-outline" title={t("common.noMatches")} />}
    </>
  );
}
