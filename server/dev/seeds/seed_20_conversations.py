from sqlalchemy.orm import Session

from dev.accounts import BASIC_PLAN_PHONE_NUMBER_ID
from dev.threads import SeedLine, SeedThread, add_thread
from trato.channels.models import ChannelType
from trato.conversations.models import ConversationStatus
from trato.messages.details import (
    ContactCard,
    LinkKind,
    MessageDetails,
    MessageLink,
    MessageLocation,
    NumberChange,
    OrderItem,
    SentTemplate,
)
from trato.messages.models import ChangeKind, MessageError, MessageKind

AD = MessageLink(
    kind=LinkKind.AD,
    title="Quarto planejado em 10x sem juros",
    description="Projeto 3D grátis. Fale com a gente!",
    url="https://example.com/anuncios/quarto",
)
ADDRESS = MessageLocation(
    latitude=-23.5614,
    longitude=-46.6823,
    name="Edifício Jacarandá",
    address="Rua dos Pinheiros, 820, São Paulo",
)
ARCHITECT = ContactCard(name="Helena Duarte (arquiteta)", phones=["+55 11 97654-1020"])
DESKS = OrderItem(product_id="estacao-140", quantity=12, unit_price_cents=189000, currency="BRL")
REOPENING_TEMPLATE = SentTemplate(
    name="retomar_atendimento", header=None, footer=None, buttons=["Sim, podemos", "Agora não"]
)
STORY_REPLY = MessageLink(kind=LinkKind.STORY_REPLY, url="https://example.com/stories/closet")
STORY_MENTION = MessageLink(kind=LinkKind.STORY_MENTION, url="https://example.com/stories/sala")
SHARED_POST = MessageLink(
    kind=LinkKind.SHARE, title="Área gourmet em freijó", url="https://example.com/posts/gourmet"
)

THREADS = [
    SeedThread(
        "Ana Souza",
        "5511987654321",
        "agent",
        6,
        [
            "Bom dia! Vi a cozinha em L no Instagram de vocês 😍",
            "> Bom dia, Ana! Que bom que gostou. Você já tem as medidas do ambiente?",
            SeedLine(
                "Tenho sim, são 3,20 m por 2 m",
                change=(ChangeKind.EDIT, "Tenho sim, são 3,20 m por 2,40 m"),
            ),
            SeedLine("Queria nessas cores", MessageKind.IMAGE),
            SeedLine(kind=MessageKind.AUDIO, details=MessageDetails(is_voice_note=True)),
            "> Nesse tamanho fica a partir de *R$ 14.900,00*, em até 10x sem juros.",
            SeedLine("> Te mando o projeto até sexta.", change=(ChangeKind.CUSTOMER_REACTION, "❤️")),
            SeedLine("> A Marta liberou até 8% de desconto à vista.", MessageKind.NOTE),
            SeedLine("Perfeito! Esse valor já inclui a montagem?", quoted_line_index=5),
            "E qual é o prazo de entrega?",
        ],
    ),
    SeedThread(
        "João Pedro Almeida",
        "5521998877665",
        None,
        14,
        [
            SeedLine(
                "Olá, vocês fazem guarda-roupa com porta de correr?",
                details=MessageDetails(links=[AD]),
            ),
            "Queria um orçamento para um quarto de casal",
        ],
    ),
    SeedThread(
        "Conceição Ferreira",
        "5531988776655",
        "agent",
        47,
        [
            SeedLine("Segue o comprovante da entrada", MessageKind.FILE),
            SeedLine(kind=MessageKind.DELETED),
            SeedLine(kind=MessageKind.LOCATION, details=MessageDetails(location=ADDRESS)),
            "Oi Bruno, o montador vem amanhã mesmo?",
            "> Vem sim, dona Conceição. A equipe chega entre 8h e 9h.",
        ],
    ),
    SeedThread(
        "Ricardo Tanaka",
        "5511976543210",
        "second-agent",
        95,
        [
            "Carla, a diretoria aprovou as 12 estações de trabalho.",
            SeedLine(kind=MessageKind.ORDER, details=MessageDetails(order_items=[DESKS])),
            SeedLine(
                kind=MessageKind.CONTACT_CARD,
                details=MessageDetails(contact_cards=[ARCHITECT], is_forwarded=True),
            ),
            "> Ótima notícia, Ricardo! Envio o contrato ainda hoje.",
            "Consegue faturar em 30/60/90?",
        ],
    ),
    SeedThread(
        "Luciana Barros",
        "5541991234567",
        None,
        190,
        [
            "Boa tarde, qual o horário da loja no sábado?",
        ],
    ),
    SeedThread(
        "Marcos Vinícius de Oliveira Albuquerque",
        "5519981112233",
        "agent",
        22 * 60 + 35,
        [
            SeedLine(
                "> Olá, Marcos! Aqui é Bruno Lima. Podemos continuar nossa conversa?",
                MessageKind.TEMPLATE,
                MessageDetails(template=REOPENING_TEMPLATE),
            ),
            SeedLine(
                "Sim, podemos", details=MessageDetails(is_button_reply=True), quoted_line_index=0
            ),
            "Recebi a proposta do home office, obrigado.",
            "> Por nada, Marcos! Ficou alguma dúvida?",
            SeedLine("> Posso te ligar às 15h?", error=MessageError.PROVIDER_UNAVAILABLE),
            "Se eu pagar no Pix tem desconto?",
        ],
    ),
    SeedThread(
        "Patrícia Gomes",
        "5511965432109",
        "agent",
        26 * 60,
        [
            "Gostei do painel ripado, mas preciso falar com meu marido.",
            "> Claro, Patrícia! Seguro essa condição até segunda-feira.",
        ],
    ),
    SeedThread(
        "Sérgio Matos",
        "5551999887766",
        "manager",
        3 * 24 * 60,
        [
            SeedLine(
                kind=MessageKind.SYSTEM,
                details=MessageDetails(number_change=NumberChange(new_phone="+5551999887766")),
            ),
            SeedLine("A porta do armário da recepção está desalinhada.", MessageKind.VIDEO),
            "> Sinto muito, Sérgio. A assistência passa aí na quinta às 14h, sem custo.",
            "Combinado, obrigado pela atenção!",
            SeedLine(kind=MessageKind.STICKER),
            SeedLine("> Nós que agradecemos.", is_echo=True),
        ],
    ),
    SeedThread(
        "Camila Rezende",
        "7100000000000001",
        None,
        32,
        [
            SeedLine(
                "Que closet lindo! Quanto fica um de 2 m?",
                details=MessageDetails(links=[STORY_REPLY]),
            ),
        ],
        ChannelType.INSTAGRAM,
    ),
    SeedThread(
        "Thiago Moura",
        "7100000000000002",
        "agent",
        3 * 24 * 60 + 40,
        [
            SeedLine(kind=MessageKind.LINK, details=MessageDetails(links=[STORY_MENTION])),
            "> Ficou incrível, Thiago! Obrigado por marcar a gente.",
            "Agora quero fazer a varanda também",
        ],
        ChannelType.INSTAGRAM,
    ),
    SeedThread(
        "Rosana Teixeira",
        "7200000000000001",
        "agent",
        130,
        [
            SeedLine("Vocês fazem uma igual a essa?", details=MessageDetails(links=[SHARED_POST])),
            SeedLine("> ", MessageKind.IMAGE),
            "> Fazemos sim, Rosana! Essa entregamos mês passado. Me manda as medidas?",
        ],
        ChannelType.MESSENGER,
        ConversationStatus.PENDING,
    ),
    SeedThread(
        "Eduardo Pires",
        "7200000000000002",
        "agent",
        5 * 24 * 60,
        [
            "A loja tem estacionamento?",
            "> Tem sim, Eduardo, e é gratuito para clientes.",
        ],
        ChannelType.MESSENGER,
        ConversationStatus.CLOSED,
    ),
    SeedThread(
        "Renata Campos",
        "5511954321098",
        "basic-plan",
        9,
        [
            "Bom dia! Vocês aceitam encomenda de salgados para sábado?",
            "> Bom dia, Renata! Aceitamos sim. O cento sai por *R$ 89,00*.",
            "Quero dois centos. Vocês entregam?",
        ],
        channel_external_id=BASIC_PLAN_PHONE_NUMBER_ID,
    ),
]


def add_seed_data(session: Session) -> None:
    for thread in THREADS:
        add_thread(session, thread)
