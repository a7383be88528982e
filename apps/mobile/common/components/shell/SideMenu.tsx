import { router, usePathname } from "expo-router";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { signOut, useBusiness, useUser } from "../../services";
import { radius, size, space, themedStyles } from "../../theme";
import { ActionButton } from "../Buttons";
import { IconDisc } from "../Cards";
import { Icon } from "../Icon";
import { Col, Row } from "../Layout";
import { Touchable } from "../Touchable";
import { Txt } from "../Txt";
import { addressOf, mayOpen, PLACES, type Place } from "./places";

export function SideMenu({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useUser();
  const pathname = usePathname();
  const { top, bottom } = useSafeAreaInsets();
  const places = (Object.keys(PLACES) as Place[]).filter((place) => mayOpen(place, user));
  const open = (place: Place): void => {
    onClose();
    router.navigate(addressOf(place));
  };
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={t("common.menu")}
    >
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
              >{`${t(`common.roles.${user.role}`)} · ${useBusiness().name}`}</Txt>
            </Col>
          </Row>
          <ScrollView contentContainerStyle={{ padding: space.sm }}>
            {places.map((place) => {
              const { icon, group } = PLACES[place];
              const startsGroup = group && places.find((other) => PLACES[other].group === group) === place;
              const current = pathname === addressOf(place);
              return (
                <Fragment key={place}>
                  {startsGroup ? (
                    <Txt type="capitals" color="softInk" style={styles.group}>
                      {t(`common.groups.${group}`)}
                    </Txt>
                  ) : null}
                  <Touchable
                    role="link"
                    onPress={() => open(place)}
                    style={[styles.place, current && styles.current]}
                  >
                    <Icon name={`${icon}-outline`} color={current ? "onTone" : "softInk"} />
                    <Txt type="label" color={current ? "onTone" : "ink"}>
                      {t(`common.places.${place}`)}
                    </Txt>
                  </Touchable>
                </Fragment>
              );
            })}
          </ScrollView>
          <ActionButton
            kind="plain"
            tone="danger"
            icon="log-out-outline"
            label={t("common.signOut")}
            onPress={() => void signOut()}
          />
        </View>
        <Pressable role="button" aria-label={t("common.close")} style={{ flex: 1 }} onPress={onClose} />
      </View>
    </Modal>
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
  who: { padding: space.lg, borderBottomWidth: 1, borderColor: colors.tintStrong },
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
