import { addHours } from "date-fns/addHours";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import { buildNotificationEvent } from "../../../dev/fakeServer/routes/accounts";
import { buildFollowUp } from "../../../dev/fakeServer/routes/myDay";
import { createSignedInDevice } from "../../../test/fakeServerDevice";
import {
  allowNotifications,
  flushPromises,
  publishRecord
} from "../../../test/notifications";
import { updateFollowUp } from "../../features/followUps/followUpMutations";
import { updateProfile } from "../../features/settings/profileMutations";

let server, device, followUp, clockSpy;

beforeEach(async () => {
  server = new FakeServer();
  followUp = server.records.saveRecord(
    "follow_up",
    buildFollowUp({
      owner_id: server.userId,
      due_at: addHours(new Date(), 1).toISOString()
    })
  );
  device = await createSignedInDevice(server);
  await allowNotifications(device);
  await flushPromises();
});

afterEach(() => clockSpy?.mockRestore());

function advanceToDueTime() {
  clockSpy = jest
    .spyOn(Date, "now")
    .mockReturnValue(Date.parse(followUp.due_at) + 1000);
}

function fireReminder() {
  advanceToDueTime();
  device.push.emitDueNotifications(new Date(Date.now()));
}

async function publishDueNotification() {
  server.publishEvents(
    { type: "followup.updated", record_type: "follow_up", data: followUp },
    buildNotificationEvent({
      kind: "follow_up_due",
      follow_up_id: followUp.id,
      due_at: followUp.due_at
    })
  );
  await flushPromises();
}

function publishFollowUp(fields) {
  return publishRecord(server, "followup.updated", "follow_up", {
    ...followUp,
    ...fields
  });
}

it("fires a reminder with no network and the app closed", async () => {
  await device.setNetworkMode("airplane");
  device.stopApp();

  fireReminder();

  expect(device.push.alerts).toMatchObject([
    {
      title: "Enviar proposta",
      body: "Ana Souza",
      url: `trato://records/lead/${followUp.subject_id}`
    }
  ]);
});

it("ignores the server's notification of a reminder that has fired", async () => {
  fireReminder();

  await publishDueNotification();

  expect(device.push.alerts).toHaveLength(1);
  expect(device.push.displayed.size).toBe(1);
});

it("replaces a delayed alarm with the server's notification", async () => {
  advanceToDueTime();

  await publishDueNotification();

  expect(device.push.alerts).toHaveLength(1);
  expect(device.push.scheduled.size).toBe(0);
});

it("shows the server's notification when the system refused to schedule", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
  jest
    .spyOn(device.push, "scheduleNotification")
    .mockRejectedValueOnce(new Error("refused"));
  await publishFollowUp({ title: "Ligar" });
  advanceToDueTime();

  await publishDueNotification();

  expect(device.push.alerts).toHaveLength(1);
});

it("moves the reminder of a follow-up that is rescheduled offline", async () => {
  await device.setNetworkMode("airplane");
  const dueAt = addHours(new Date(), 5);

  updateFollowUp(device.workspace, followUp, { due_at: dueAt.toISOString() });
  await flushPromises();

  const { time } = device.push.scheduled.get(followUp.id);
  expect(time.getTime()).toBeCloseTo(dueAt.getTime(), -3);
});

it.each([
  ["completed", { done_at: new Date().toISOString() }],
  ["given to a colleague", { owner_id: crypto.randomUUID() }]
])("cancels the reminder of a follow-up that is %s", async (_name, fields) => {
  await publishFollowUp(fields);

  expect(device.push.scheduled.size).toBe(0);
});

it("removes a fired reminder from the tray when the follow-up is completed", async () => {
  fireReminder();

  await publishFollowUp({ done_at: new Date().toISOString() });

  expect(device.push.displayed.size).toBe(0);
});

it("cancels the reminders when their toggle is turned off", async () => {
  updateProfile(device.workspace, { notify_follow_up_due: false });
  await flushPromises();

  expect(device.push.scheduled.size).toBe(0);
});
