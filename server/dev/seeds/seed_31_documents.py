from sqlalchemy.orm import Session

from dev.accounts import create_actor, load_account_user
from dev.documents import add_document, build_color_chart, build_pdf, build_spreadsheet

PDF_LINES = {
    ("Catálogos", "Catálogo de cozinhas"): [
        "Linha Essencial: MDF branco, puxadores de alumínio.",
        "Linha Conforto: portas amadeiradas e gavetas com amortecedor.",
        "Linha Assinatura: laca fosca, vidro e iluminação em LED.",
    ],
    ("Catálogos", "Catálogo de dormitórios e closets"): [
        "Guarda-roupas do piso ao teto, com portas de giro ou de correr.",
        "Closets abertos, com sapateira e gavetas com divisórias.",
        "Cabeceiras ripadas e mesas de apoio suspensas.",
    ],
    ("Comercial", "Condições de pagamento"): [
        "Pix: 8% de desconto à vista.",
        "Cartão de crédito: até 10 vezes sem juros.",
        "Empresas: boleto em 30, 60 e 90 dias.",
    ],
    ("Contratos", "Modelo de contrato"): [
        "1. A produção começa após a aprovação do projeto.",
        "2. A entrega e a montagem levam até 35 dias úteis.",
        "3. Alterações após a aprovação geram um novo orçamento.",
    ],
    ("Pós-venda", "Termo de garantia"): [
        "Estrutura e portas: 5 anos.",
        "Dobradiças e corrediças: 2 anos.",
        "A garantia não cobre danos causados por infiltração.",
    ],
    ("Pós-venda", "Guia de limpeza e conservação"): [
        "Limpe com pano macio, água e sabão neutro.",
        "Seque logo em seguida, principalmente nas bordas.",
        "Evite esponjas de aço e solventes.",
    ],
}
PRICE_ROWS: list[list[str | int]] = [
    ["Ambiente", "Essencial (R$/m²)", "Conforto (R$/m²)", "Assinatura (R$/m²)"],
    ["Cozinha", 1450, 1980, 2790],
    ["Dormitório", 1250, 1720, 2450],
    ["Escritório", 1180, 1590, 2260],
]
FINISH_COLORS = ["#f4f1ea", "#d9c3a0", "#b07f4f", "#6b4630", "#8a9a86", "#3b4147"]


def add_seed_data(session: Session) -> None:
    manager = create_actor(session, load_account_user(session, "manager"))
    for (folder, title), lines in PDF_LINES.items():
        add_document(session, manager, folder, f"{title}.pdf", build_pdf(title, lines))
    price_list = build_spreadsheet("Preços", PRICE_ROWS)
    add_document(session, manager, "Comercial", "Tabela de preços.xlsx", price_list)
    color_chart = build_color_chart(FINISH_COLORS)
    add_document(session, manager, "Catálogos", "Cartela de acabamentos.png", color_chart)
