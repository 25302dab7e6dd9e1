<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Write as a customer · Trato development</title>
  <style>
    body {
      max-width: 480px;
      margin: 32px auto;
      padding: 0 16px;
      font: 16px system-ui;
    }
    label,
    input,
    button {
      display: block;
      box-sizing: border-box;
      width: 100%;
      margin-top: 8px;
      font: inherit;
    }
    input,
    button {
      padding: 10px;
    }
  </style>
  <h1>Write as a customer</h1>
  <form>
    <label>Name <input name="name" value="Cliente de teste" required /></label>
    <label
      >WhatsApp id <input name="wa_id" value="5511990001122" required
    /></label>
    <label
      >Message <input name="text" required autofocus autocomplete="off"
    /></label>
    <button>Send</button>
  </form>
  <h2>Received from the business</h2>
  <ol></ol>
  <script>
    const form = document.querySelector("form");
    form.addEventListener("submit", async event => {
      event.preventDefault();
      await fetch("/customer/messages", {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify(Object.fromEntries(new FormData(form)))
      });
      form.elements.text.value = "";
    });
    setInterval(async () => {
      const messages = await (await fetch("/customer/received")).json();
      const items = messages
        .filter(message => message.to === `+${form.elements.wa_id.value}`)
        .map(message =>
          Object.assign(document.createElement("li"), {
            textContent: message.text.body
          })
        );
      document.querySelector("ol").replaceChildren(...items);
    }, 1000);
  </script>
</html>
