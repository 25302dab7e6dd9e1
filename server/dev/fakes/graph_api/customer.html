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
    select,
    button {
      display: block;
      box-sizing: border-box;
      width: 100%;
      margin-top: 8px;
      font: inherit;
    }
    input,
    select,
    button {
      padding: 10px;
    }
  </style>
  <h1>Write as a customer</h1>
  <form>
    <label
      >Channel
      <select name="channel">
        <option value="whatsapp">WhatsApp</option>
        <option value="instagram">Instagram</option>
        <option value="messenger">Messenger</option>
      </select></label
    >
    <label>Name <input name="name" value="Cliente de teste" required /></label>
    <label
      >Customer id <input name="customer_id" value="5511990001122" required
    /></label>
    <label>Message <input name="text" autofocus autocomplete="off" /></label>
    <label
      >Attachment
      <select name="attachment">
        <option value="">None</option>
        <option value="image">Photo</option>
        <option value="audio">Voice note</option>
        <option value="video">Video</option>
        <option value="document">PDF</option>
        <option value="sticker">Sticker</option>
      </select></label
    >
    <button>Send</button>
  </form>
  <h2>Received from the business</h2>
  <ol></ol>
  <script>
    const form = document.querySelector("form");
    form.addEventListener("submit", async event => {
      event.preventDefault();
      const fields = [...new FormData(form)].filter(([, value]) => value);
      const message = Object.fromEntries(fields);
      if (!message.text && !message.attachment) return;
      await fetch("/customer/messages", {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify(message)
      });
      form.elements.text.value = "";
      form.elements.attachment.value = "";
    });
    function describeMessage(sent) {
      if (sent.message)
        return sent.message.text ?? `[${sent.message.attachment.type}]`;
      const { body, caption, name } = sent[sent.type];
      return body ?? `[${sent.type}] ${caption ?? name ?? ""}`;
    }
    setInterval(async () => {
      const messages = await (await fetch("/customer/received")).json();
      const items = messages
        .filter(
          message => message.customer_id === form.elements.customer_id.value
        )
        .map(message =>
          Object.assign(document.createElement("li"), {
            textContent: describeMessage(message)
          })
        );
      document.querySelector("ol").replaceChildren(...items);
    }, 1000);
  </script>
</html>
