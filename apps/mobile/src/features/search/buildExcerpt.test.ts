import { buildExcerpt } from "./buildExcerpt";

function markMatches(body, query) {
  return buildExcerpt(body, query)
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join("");
}

it.each([
  ["Segue o ORÇAMENTO", "orcamento", "Segue o [ORÇAMENTO]"],
  ["Olá, João".normalize("NFD"), "joao ola", "[Olá], [João]"],
  ["🎉 Pix feito", "pix", "🎉 [Pix] feito"],
  ["Pode ser de tarde", "de", "Pode ser [de] tarde"],
  ["Custa 10% (à vista)", "10% (", "Custa [10]% (à vista)"]
])("marks the match in %j for %j", (body, query, expected) => {
  expect(markMatches(body, query)).toBe(expected);
});

it("starts a few words before a distant match", () => {
  expect(
    markMatches(
      "Bom dia, tudo bem com vocês? Queria saber se já saiu o boleto de março",
      "boleto"
    )
  ).toBe("…Queria saber se já saiu o [boleto] de março");
});
