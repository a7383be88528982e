import { router, usePathname } from "expo-router";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Layer } from "../../platform/Layer";
import { signOut, useBusiness, useUser } from "../../services";
import { radius, size, space, themedStyles } from "../../theme";
import { ActionButton } from "../Buttons";
import { IconDisc } from "../Cards";
import { Icon, type IconName } from "../Icon";
import { Col, Row } from "../Layout";
import { Touchable } from "../Touchable";
import { Txt } from "../Txt";
import { addressOf, mayOpen, PLACES, type Place } from "./places";

interface LinkProps {
  icon: IconName;
  label: string;
  isCurrent?: boolean;
  onPress(): void;
}

function MenuLink({ icon, label, isCurrent, onPress }: LinkProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="link" onPress={onPress} style={[styles.place, isCurrent && styles.current]}>
      <Icon name={icon} color={isCurrent ? "onTone" : "softInk"} />
      <Txt type="label" color={isCurrent ? "onTone" : "ink"}>
        {label}
      </Txt>
    </Touchable>
  );
}

export function SideMenu({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useUser();
  const pathname = usePathname();
  const { top, bottom } = useSafeAreaInsets();
  const places = (Object.keys(PLACES) as Place[]).filter((place) => mayOpen(place, user));
  const open = (address: string): void => {
    onClose();
    router.navigate(address);
  };
  return (
    <Layer label={t("common.menu")} onClose={onClose}>
      <View style={styles.scrim}>
        <View style={[styles.panel, { paddingTop: top, paddingBottom: bottom }]}>
          <Row gap="md" style={styles.who}>
            <IconDisc icon="person" />
            <Col gap="hair" grow>
              <Txt type="strong" color="brand">
                {user.name}
              </Txt>
              <Txt
                type="small"
                color="softInk"
                numberOfLines={1}
              >{`${t(`common.roles.${user.role}`)} · ${useBusiness().name}`}</Txt>
            </Col>
          </Row>
          <ScrollView style={styles.places} contentContainerStyle={{ padding: space.sm }}>
            {places.map((place) => {
              const { icon, group } = PLACES[place];
              const startsGroup = group && places.find((other) => PLACES[other].group === group) === place;
              return (
                <Fragment key={place}>
                  {startsGroup ? (
                    <Txt type="capitals" color="softInk" style={styles.group}>
                      {t(`common.groups.${group}`)}
                    </Txt>
                  ) : null}
                  <MenuLink
                    icon={`${icon}-outline`}
                    label={t(`common.places.${place}`)}
                    isCurrent={pathname === addressOf(place)}
                    onPress={() => open(addressOf(place))}
                  />
                </Fragment>
              );
            })}
            <MenuLink icon="cloud-upload-outline" label={t("outbox.title")} onPress={() => open("/outbox")} />
          </ScrollView>
          <ActionButton
            kind="plain"
            tone="danger"
            icon="log-out-outline"
            label={t("common.signOut")}
            onPress={() => {
              onClose();
              void signOut();
            }}
          />
        </View>
        <Pressable role="button" aria-label={t("common.close")} style={{ flex: 1 }} onPress={onClose} />
      </View>
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, flexDirection: "row", backgroundColor: colors.scrim },
  panel: {
    width: "82%",
    maxWidth: 340,
    backgroundColor: colors.page,
    borderTopRightRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  who: { padding: space.lg },
  places: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.tintStrong },
  group: { paddingHorizontal: space.md, paddingTop: space.sm },
  place: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  current: { backgroundColor: colors.brand },
}));
