import { buildRequest } from "../src/services/api/requests";

export function requestUsers(device) {
  return device.workspace.api.sendRequest(buildRequest("get", "/users", {}));
}

export function enqueueUnansweredWrite(server, device) {
  server.http.setRoute("patch", "/me", () => new Promise(() => undefined));
  device.workspace.outbox.enqueueMutation({
    request: buildRequest("patch", "/me", { body: {} }),
    recordType: "user",
    changes: [],
    summary: "unsent"
  });
}

export async function expireSession(server, device) {
  server.http.injectFaults("get", "/users", [{ status: 401 }]);
  server.http.injectFaults("post", "/auth/token", [{ status: 400 }]);
  await expect(requestUsers(device)).rejects.toThrow();
}
