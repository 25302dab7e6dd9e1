import { waitFor } from "@testing-library/react-native";
import { buildRequest } from "../../src/services/api/requests";
import { allowNotifications, listAlertBodies } from "../notifications";
import {
  connectClient,
  createTenant,
  fakes,
  sendCustomerMessage
} from "./support/realServer";

const ASSIGNMENT_TEXT = "Esta conversa agora está com você.";
const TEST_TEXT = "As notificações estão funcionando.";

let tenant;

beforeEach(async () => {
  tenant = await createTenant();
});

async function sendRequest(device, ...requestArguments) {
  const request = buildRequest(...requestArguments);
  return (await device.workspace.api.sendRequest(request)).data;
}

/** Returns the text of every alert on `device`, from the app and from the push gateway. */
async function listAlerts(device) {
  const { data: pushes } = await fakes.get("/push-gateway/received", {
    params: { token: device.push.token }
  });
  return [...listAlertBodies(device), ...pushes.map(push => push.message)];
}

function waitForAlerts(device, expected) {
  return waitFor(async () =>
    expect(await listAlerts(device)).toEqual(expected)
  );
}

/** A test notification arrives after any other that is in flight. */
async function expectNoFurtherAlert(device, expected) {
  await sendRequest(device, "post", "/notifications/test", {});
  await waitForAlerts(device, [...expected, TEST_TEXT]);
}

async function createFollowUp(device, dueAt) {
  const company = await sendRequest(device, "post", "/companies", {
    body: { id: crypto.randomUUID(), name: "Clínica Sorriso" }
  });
  await sendRequest(device, "post", "/follow-ups", {
    body: {
      id: crypto.randomUUID(),
      subject_type: "company",
      subject_id: company.id,
      title: "Enviar proposta",
      due_at: dueAt.toISOString()
    }
  });
}

describe.each(["android", "ios"])("on %s, in the background", platform => {
  async function connectPhone(user) {
    const device = await connectClient(tenant, user);
    await allowNotifications(device, platform);
    return device;
  }

  it("notifies online agents of an unassigned message, then the target of a transfer", async () => {
    const first = await connectPhone(tenant.agent);
    const second = await connectPhone(tenant.second_agent);
    await sendCustomerMessage(tenant);
    await waitForAlerts(first, ["Bom dia"]);
    await waitForAlerts(second, ["Bom dia"]);
    const { items } = await sendRequest(first, "get", "/conversations", {});
    const path = { conversation_id: items[0].id };

    for (const body of [
      { expected_assignee_id: null, assignee_id: tenant.agent.id },
      {
        expected_assignee_id: tenant.agent.id,
        assignee_id: tenant.second_agent.id
      }
    ]) {
      await sendRequest(
        first,
        "post",
        "/conversations/{conversation_id}/assign",
        { path, body }
      );
    }

    await waitForAlerts(second, ["Bom dia", ASSIGNMENT_TEXT]);
    await waitFor(() =>
      expect(
        first.workspace.cache.listRecords({ recordType: "conversation" })
      ).toEqual([])
    );
    await expectNoFurtherAlert(first, ["Bom dia"]);
  });

  it("notifies the user's other device, and not the one that signed out", async () => {
    const signedOut = await connectPhone(tenant.agent);
    const other = await connectPhone(tenant.agent);
    await signedOut.setNetworkMode("airplane");
    await signedOut.session.signOut();
    await signedOut.setNetworkMode("online");
    await waitFor(async () =>
      expect(await signedOut.platform.keystore.readSecret()).toBeNull()
    );

    await sendCustomerMessage(tenant);

    await waitForAlerts(other, ["Bom dia"]);
    expect(await listAlerts(signedOut)).toEqual([]);
  });

  it("respects the new-message toggle", async () => {
    const muted = await connectPhone(tenant.agent);
    const colleague = await connectPhone(tenant.second_agent);
    await sendRequest(muted, "patch", "/me", {
      body: { notify_new_message: false }
    });

    await sendCustomerMessage(tenant);

    await waitForAlerts(colleague, ["Bom dia"]);
    await expectNoFurtherAlert(muted, []);
  });

  it("warns of an unanswered window with under 2 h left", async () => {
    const device = await connectPhone(tenant.agent);
    await sendCustomerMessage(tenant, { age_hours: 23 });
    await waitFor(async () => expect(await listAlerts(device)).not.toEqual([]));

    await fakes.post("/deadlines/notify");

    await waitFor(async () =>
      expect((await listAlerts(device)).at(-1)).toMatch(/menos de 2 horas/)
    );
  });

  it("notifies of a due follow-up that the phone has not scheduled", async () => {
    const device = await connectPhone(tenant.agent);
    await createFollowUp(device, new Date());

    await fakes.post("/deadlines/notify");

    await waitForAlerts(device, ["Clínica Sorriso"]);
  });

  it("notifies once of a follow-up that the phone has scheduled", async () => {
    const device = await connectPhone(tenant.agent);
    await createFollowUp(device, new Date(Date.now() + 4000));
    await waitFor(() => {
      device.push.emitDueNotifications();
      expect(device.push.alerts).toHaveLength(1);
    });

    await fakes.post("/deadlines/notify");

    await expectNoFurtherAlert(device, ["Clínica Sorriso"]);
  });
});
