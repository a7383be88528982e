import { useState, type ComponentType, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Section, Tag, Txt } from "@/common/components";
import { formatNumber } from "@/common/services";
import type { Tone } from "@/common/theme";

const AT_FIRST = 5;
const AT_A_TIME = 50;

interface Props<Value> {
  title: string;
  hint?: string;
  tone?: Tone;
  /** The first of them: the server lists only so many. */
  entries: Value[];
  total: number;
  Entry: ComponentType<Value>;
}

export function Listing<Value extends object>({
  title,
  hint,
  tone,
  entries,
  total,
  Entry,
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(AT_FIRST);
  if (total === 0) return null;
  const notListed = total - entries.length;
  return (
    <Section title={title} aside={<Tag label={formatNumber(total)} tone={tone} />}>
      {hint ? (
        <Txt type="label" color={tone} role="alert">
          {hint}
        </Txt>
      ) : null}
      {entries.slice(0, shown).map((entry, at) => (
        <Entry key={at} {...entry} />
      ))}
      {shown < entries.length ? (
        <ActionButton kind="plain" label={t("common.showMore")} onPress={() => setShown(shown + AT_A_TIME)} />
      ) : (
        notListed > 0 && (
          <Txt type="small" color="softInk">
            {t("stockImport.notListed", { amount: formatNumber(notListed) })}
          </Txt>
        )
      )}
    </Section>
  );
}
