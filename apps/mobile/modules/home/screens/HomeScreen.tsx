import type { Home } from "@bqs/domain/home";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Loaded, Page, Txt } from "@/common/components";
import { useFormats, useServerData, useUser } from "@/common/services";
import { OwnDay } from "@/modules/attendance";
import { ComingUp, TodaysTasks } from "@/modules/tasks";
import { OwnerOverview } from "../components/OwnerOverview";

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { role, name } = useUser();
  const { day, today } = useFormats();
  return (
    <Page
      title={role === "owner" ? t("home.ownerTitle") : t("home.greeting", { name })}
      subtitle={day(today(), "EEEE, d MMM yyyy")}
    >
      <Loaded query={useServerData<Home>("/home")}>
        {(home) =>
          home.role === "owner" ? (
            <OwnerOverview home={home} />
          ) : (
            <>
              <OwnDay {...home.attendance} />
              <Txt type="subheading" role="heading">
                {t("home.todaysTasks")}
              </Txt>
              <TodaysTasks tasks={home.todaysTasks} />
              <ComingUp todays={home.todaysTasks} />
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
