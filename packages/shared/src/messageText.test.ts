import { measureText, parseMessageText, stripFormatting } from "./messageText";

it.each([
  ["*promoção*", ["bold"]],
  ["_promoção_", ["italic"]],
  ["~promoção~", ["strike"]],
  ["*_promoção_*", ["bold", "italic"]]
])("styles %s as %j", (text, styles) => {
  expect(parseMessageText(text)).toEqual([{ text: "promoção", styles }]);
});

it.each([
  "2*3*4",
  "nota_fiscal_2",
  "* item\n* item",
  "a * b * c",
  "*duas\nlinhas*",
  "CPF ***.456.789-**",
  "Vou ver.Me avise",
  "br.gov.bcb.pix",
  "javascript:alert(1)"
])("keeps %j as plain text", text => {
  expect(parseMessageText(text)).toEqual([{ text, styles: [] }]);
});

it.each([
  ["Veja https://example.com/_a_/b?c=1.", "https://example.com/_a_/b?c=1"],
  ["https://example.com/loja_", "https://example.com/loja_"],
  ["(www.example.com)", "https://www.example.com"],
  ["Https://example.com/A", "https://example.com/A"],
  ["em example.com.br/loja, hoje", "https://example.com.br/loja"],
  ["*https://example.com*", "https://example.com"],
  ["ana_souza@example.com.", "mailto:ana_souza@example.com"]
])("finds the link in %j", (text, expected) => {
  expect(parseMessageText(text).flatMap(span => span.url ?? [])).toEqual([
    expected
  ]);
});

it("strips markers and keeps the text around them", () => {
  expect(stripFormatting("De ~R$ 90~ por *R$ 70*, _só hoje_!")).toBe(
    "De R$ 90 por R$ 70, só hoje!"
  );
});

it.each([
  ["characters", 4],
  ["utf8_bytes", 10]
])("measures text in %s", (unit, expected) => {
  expect(measureText("aç€😀", unit)).toBe(expected);
});
