<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ipê Móveis Planejados</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        max-width: 1040px;
        margin: 0 auto;
        padding: 24px 24px 104px;
        background: #faf6ef;
        color: #33261c;
        font:
          18px/1.5 Georgia,
          serif;
      }
      h1 {
        max-width: 16ch;
        margin: 56px 0 16px;
        font-size: clamp(36px, 7vw, 60px);
        line-height: 1.1;
      }
      h2 {
        margin: 12px 0 0;
        font-size: 22px;
      }
      ul {
        display: grid;
        grid-template-columns: repeat(auto-fit, minmax(240px, 1fr));
        gap: 24px;
        margin: 40px 0 0;
        padding: 0;
        list-style: none;
      }
      li::before {
        display: block;
        height: 200px;
        background: repeating-linear-gradient(
          90deg,
          var(--finish) 0 26px,
          #33261c 26px 29px
        );
        content: "";
      }
    </style>
  </head>
  <body>
    <header><strong>Ipê Móveis Planejados</strong></header>
    <main>
      <h1>Móveis sob medida para a sua casa</h1>
      <p>Projeto e visita técnica grátis. Peça seu orçamento pelo chat.</p>
      <ul>
        <li style="--finish: #b07f4f">
          <h2>Cozinhas</h2>
          A partir de R$ 1.450 o m²
        </li>
        <li style="--finish: #d9c3a0">
          <h2>Dormitórios</h2>
          A partir de R$ 1.250 o m²
        </li>
        <li style="--finish: #8a9a86">
          <h2>Escritórios</h2>
          A partir de R$ 1.180 o m²
        </li>
      </ul>
    </main>
    {{ script_tag | safe }}
  </body>
</html>
