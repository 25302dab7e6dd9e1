import type { Schemas } from "@trato/shared/api";
import { formatBrlAmount } from "@trato/shared/money";
import { formatPhoneNumber } from "@trato/shared/phone";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import type { IconName } from "../../../components/ui/Icon";
import { buildMailtoUrl, buildTelUrl } from "../../contacts/contactUrls";
import { DetailCard, type CardContent } from "./DetailCard";

const LINK_ICONS: Record<Schemas["LinkKind"], IconName> = {
  ad: "megaphone",
  product: "tag",
  share: "link",
  story_mention: "at-sign",
  story_reply: "circle-dashed"
};

/** The links, location, contacts and order that a message carries. */
export function MessageCards({
  details
}: {
  details: Schemas["MessageDetails"];
}): ReactElement[] {
  const { t } = useTranslation();
  const cards = [
    ...details.links.map(link => buildLinkCard(t, link)),
    ...details.contact_cards.map(contact => buildContactCard(t, contact))
  ];
  if (details.location) cards.push(buildLocationCard(t, details.location));
  if (details.order_items.length > 0)
    cards.push(buildOrderCard(t, details.order_items));
  return cards.map((card, index) => <DetailCard key={index} {...card} />);
}

function buildLinkCard(
  t: TFunction,
  { kind, title, description, url }: Schemas["MessageLink"]
): CardContent {
  return {
    icon: LINK_ICONS[kind],
    title: t(`conversation.links.${kind}`),
    lines: [title, description],
    links: url ? [{ icon: "external-link", label: t("common.open"), url }] : []
  };
}

function buildContactCard(
  t: TFunction,
  contact: Schemas["ContactCard"]
): CardContent {
  return {
    icon: "contact-round",
    title: contact.name ?? t("conversation.kinds.contact_card"),
    links: [
      ...contact.phones.map(phone => ({
        icon: "phone" as const,
        label: formatPhoneNumber(phone),
        url: buildTelUrl(phone)
      })),
      ...contact.emails.map(email => ({
        icon: "mail" as const,
        label: email,
        url: buildMailtoUrl(email)
      }))
    ]
  };
}

function buildLocationCard(
  t: TFunction,
  location: Schemas["MessageLocation"]
): CardContent {
  const point = `${location.latitude},${location.longitude}`;
  const url =
    Platform.OS === "ios" ? `maps:?q=${point}` : `geo:${point}?q=${point}`;
  return {
    icon: "map-pin",
    title: location.name ?? t("conversation.kinds.location"),
    lines: [location.address],
    links: [{ icon: "map", label: t("conversation.openMap"), url }]
  };
}

function buildOrderCard(
  t: TFunction,
  items: Schemas["OrderItem"][]
): CardContent {
  const lines = items.map(item => {
    const product = item.product_id ?? t("conversation.order.product");
    return [`${item.quantity} × ${product}`, formatUnitPrice(item)]
      .filter(Boolean)
      .join(" · ");
  });
  if (
    items.every(
      item => item.currency === "BRL" && item.unit_price_cents !== null
    )
  ) {
    const totalCents = items.reduce(
      (total, item) => total + item.quantity * (item.unit_price_cents ?? 0),
      0
    );
    lines.push(
      t("conversation.order.total", { amount: formatBrlAmount(totalCents) })
    );
  }
  return { icon: "shopping-cart", title: t("conversation.kinds.order"), lines };
}

function formatUnitPrice({
  unit_price_cents: cents,
  currency
}: Schemas["OrderItem"]): string | null {
  if (cents === null || currency === null) return null;
  return currency === "BRL"
    ? formatBrlAmount(cents)
    : `${currency} ${(cents / 100).toFixed(2)}`;
}
