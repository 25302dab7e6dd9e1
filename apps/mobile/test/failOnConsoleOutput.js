// Fails a test that logs an error or a warning. A test that expects one mocks the console's method.
const { format } = require("node:util");

const messages = [];

for (const method of ["error", "warn"]) {
  const printMessage = console[method];
  console[method] = (...values) => {
    messages.push(`unexpected console.${method}: ${format(...values)}`);
    printMessage.apply(console, values);
  };
}

afterEach(() => {
  if (messages.length > 0) throw new Error(messages.splice(0).join("\n\n"));
});
