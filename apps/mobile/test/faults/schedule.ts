import { fakes } from "../acceptance/support/realServer";
import { waitForBacklog, waitUntil } from "./backlog";
import { crmWriteCount, messageCount } from "./options";
import { Random } from "./random";
import { addCount } from "./report";

const STEPS_PER_BATCH = 15;
const MAX_BACKLOG = 200;
const MESSAGES_PER_SERVICE_RESTART = 2000;
const MESSAGES_PER_CLIENT_FAULT = 100;
const MESSAGES_PER_CONVERSATION_ACTION = 25;

const SERVICE_FAULTS = [
  ["api-0", "API processes killed"],
  ["api-1", "API processes killed"],
  ["worker-0", "workers killed"],
  ["worker-1", "workers killed"],
  ["postgresql", "PostgreSQL crashes"],
  ["redis", "Redis restarts with data loss"]
];

const random = new Random("schedule");

/** Runs every operation and fault in a random order. */
export async function runSchedule(clients, messaging, crm) {
  const restarts = [];
  const pickClient = () => random.pickItem(clients);
  const listClientsWithConversations = () =>
    clients.filter(client => client.listCachedRecords("conversation").length);
  const pickViewer = () => random.pickItem(listClientsWithConversations());
  const outboundCount = Math.floor(messageCount / 2);
  const actionCount = messageCount / MESSAGES_PER_CONVERSATION_ACTION;

  await messaging.receiveMessage();
  await waitUntil(
    "the first conversation on every client",
    () => listClientsWithConversations().length === clients.length
  );
  await runSteps(clients, [
    ...spreadSteps(messageCount - outboundCount - 1, () =>
      messaging.receiveMessage()
    ),
    ...spreadSteps(outboundCount, () => messaging.sendReply(pickViewer())),
    ...spreadSteps(actionCount, () => messaging.changeAssignee(pickViewer())),
    ...spreadSteps(actionCount, () => messaging.readConversation(pickViewer())),
    ...spreadSteps(crmWriteCount, () => crm.writeRecord(pickClient())),
    ...spreadSteps(messageCount / MESSAGES_PER_CLIENT_FAULT, () =>
      pickClient().network.cutSocket()
    ),
    ...spreadFaults("clients restarted", MESSAGES_PER_CLIENT_FAULT, () =>
      pickClient().restartApp()
    ),
    ...SERVICE_FAULTS.flatMap(([service, faultName]) =>
      spreadFaults(faultName, MESSAGES_PER_SERVICE_RESTART, () => {
        // Not awaited, so that traffic continues while the service is down.
        restarts.push(fakes.post(`/faults/services/${service}/restart`));
      })
    )
  ]);
  await Promise.all(restarts);
}

/** Returns `count` steps, each at a random position in its own share of the run. */
function spreadSteps(count, runStep) {
  const length = Math.ceil(count);
  return Array.from({ length }, (_, index) => ({
    position: (index + random.drawFraction()) / length,
    runStep
  }));
}

function spreadFaults(name, messagesPerFault, injectFault) {
  return spreadSteps(messageCount / messagesPerFault, () => {
    addCount(`faults: ${name}`);
    injectFault();
  });
}

async function runSteps(clients, steps) {
  steps.sort((first, second) => first.position - second.position);
  for (const [index, { runStep }] of steps.entries()) {
    const progress = `step ${index} of ${steps.length}`;
    if (index % STEPS_PER_BATCH === 0)
      await waitForBacklog(clients, MAX_BACKLOG, progress);
    await runStep();
  }
}
